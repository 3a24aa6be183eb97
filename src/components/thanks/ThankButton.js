import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecentRange } from '../../hooks/useCareEvents';
import { useMembers } from '../../hooks/useFamily';
import { useRecordRange } from '../../hooks/useRecords';
import { THANK_YOU_STYLE } from '../../i18n/balanceText';
import Button from '../common/Button';

/**
 * Starts a thank-you to the partner, and renders nothing without one. With `refId` and `subject`
 * it is for that record, and opens the sent thank-you once there is one.
 */
export default function ThankButton({ refId, subject, variant = 'primary', style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partner } = useMembers();
  const isForRecord = (thankYou) => thankYou.refId === refId && thankYou.toId === partner?.id;
  const [sentThankYou] = useRecordRange('thankYous', useRecentRange(), isForRecord).records;

  if (!partner) {
    return null;
  }

  const name = partner.displayName;
  return sentThankYou ? (
    <Button
      variant={variant === 'pill' ? 'quietPill' : 'secondary'}
      icon="check"
      label={t('thanks.thanked', { name })}
      onPress={() => navigation.navigate('ThankYou', { thankYouId: sentThankYou.id })}
      style={style}
    />
  ) : (
    <Button
      variant={variant}
      icon={THANK_YOU_STYLE.icon}
      label={t('thanks.thank', { name })}
      onPress={() => navigation.navigate('ThankYou', { refId, subject })}
      style={style}
    />
  );
}
