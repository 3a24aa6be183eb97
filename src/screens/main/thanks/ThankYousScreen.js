import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import PagedListFooter from '../../../components/common/PagedListFooter';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import ThankButton from '../../../components/thanks/ThankButton';
import ThankYouRow from '../../../components/thanks/ThankYouRow';
import { useMembers } from '../../../hooks/useFamily';
import { usePagedRecords } from '../../../hooks/usePagedRecords';
import { useReceivedThankYous } from '../../../hooks/useReceivedThankYous';
import { THANK_YOU_STYLE } from '../../../i18n/balanceText';
import { setThankYouStatuses } from '../../../services/thankYouService';

/** Marks the received thank-yous as read, and returns the ids that were unread during this visit. */
function useNewThankYouIds() {
  const { received, unread } = useReceivedThankYous();
  const [newIds, setNewIds] = useState([]);
  const unreadIds = unread.map(({ id }) => id);
  const hasUnread = unreadIds.length > 0;

  if (unreadIds.some((id) => !newIds.includes(id))) {
    setNewIds([...newIds, ...unreadIds]);
  }

  useEffect(() => {
    if (hasUnread) {
      setThankYouStatuses(received, () => 'read');
    }
  }, [hasUnread, received]);

  return newIds;
}

export default function ThankYousScreen({ navigation }) {
  const { t } = useTranslation();
  const { partner } = useMembers();
  const page = usePagedRecords('thankYous');
  const newIds = useNewThankYouIds();

  const inviteAction = {
    label: t('family.invite.title'),
    onPress: () => navigation.navigate('Invitation'),
  };
  const emptyState = (
    <EmptyState
      {...THANK_YOU_STYLE}
      title={t('thanks.emptyTitle')}
      message={t(partner ? 'thanks.emptyShared' : 'thanks.emptyAlone')}
      action={partner ? undefined : inviteAction}
    />
  );
  const list = {
    data: page.records,
    renderItem: ({ item }) => <ThankYouRow thankYou={item} isNew={newIds.includes(item.id)} />,
    ListFooterComponent: <PagedListFooter page={page} emptyState={emptyState} />,
  };

  return (
    <Screen header={<ScreenHeader hasBackButton title={t('thanks.title')} />} list={list}>
      <ThankButton />
    </Screen>
  );
}
