import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import {
  openNotificationSettings,
  requestReminderPermission,
} from '../../services/vaccineReminderService';
import Banner from '../common/Banner';

export default function ReminderBanner() {
  const { t } = useTranslation();
  const { permissionStatus, isEnabled, hasRequested } = useReminderPermission();
  // Android allows a second prompt after the first refusal.
  const canPromptAgain = permissionStatus === 'undetermined' && hasRequested;

  if (!isEnabled || !(permissionStatus === 'denied' || canPromptAgain)) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('health.reminders.off')}
      action={{
        label: t('health.reminders.turnOn'),
        onPress: canPromptAgain ? requestReminderPermission : openNotificationSettings,
      }}
    />
  );
}
