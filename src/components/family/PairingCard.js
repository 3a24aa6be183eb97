import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../constants/time';
import { useClock } from '../../hooks/useClock';
import { useMembers } from '../../hooks/useFamily';
import { useLocalStateStore } from '../../stores/localStateStore';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import LinkedAvatars from './LinkedAvatars';

/** Offers the invitation to a single parent, and announces a pairing during its first day. */
export default function PairingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { members, partner } = useMembers();
  const pairedAt = Math.max(...members.map((member) => member.joinedAt));
  const isNewPairing = useClock((now) => now - pairedAt < DAY_MS);
  const noticeId = partner ? `linked/${pairedAt}` : 'invite';
  const isDismissed = useLocalStateStore((state) => state.dismissedPairingNotice === noticeId);

  if (isDismissed || (partner && !isNewPairing)) {
    return null;
  }

  return (
    <ListRow
      icon="account-plus-outline"
      leading={partner && <LinkedAvatars size={24} color="primary" />}
      title={
        partner
          ? t('family.linked.cardTitle', { partnerName: partner.displayName })
          : t('family.invite.title')
      }
      onPress={() => navigation.navigate('Invitation')}
      accessory={
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={() => useLocalStateStore.setState({ dismissedPairingNotice: noticeId })}
        />
      }
    />
  );
}
