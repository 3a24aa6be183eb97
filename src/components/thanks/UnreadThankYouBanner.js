import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useParentLookup } from '../../hooks/useFamily';
import { useReceivedThankYous } from '../../hooks/useReceivedThankYous';
import { describeReceivedThankYous, THANK_YOU_STYLE } from '../../i18n/balanceText';
import Banner from '../common/Banner';

export default function UnreadThankYouBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getParent = useParentLookup();
  const { unread } = useReceivedThankYous();

  if (unread.length === 0) {
    return null;
  }

  return (
    <Banner
      {...THANK_YOU_STYLE}
      message={describeReceivedThankYous(unread, getParent(unread[0].fromId).name)}
      action={{ label: t('thanks.read'), onPress: () => navigation.navigate('ThankYous') }}
    />
  );
}
