import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { requestReminderPermission } from '../../services/vaccineReminderService';
import { usePreferencesStore } from '../../stores/preferencesStore';
import Banner from '../common/Banner';
import SwitchRow from '../common/SwitchRow';
import ReminderBanner from '../health/ReminderBanner';
import SettingsGroup from './SettingsGroup';

const TOGGLES = [
  { key: 'vaccineAdvance', preference: 'isVaccineAdvanceReminderEnabled' },
  { key: 'vaccineDue', preference: 'isVaccineDueReminderEnabled' },
  { key: 'thankYou', preference: 'isThankYouAlertEnabled' },
];

/** Until the system has prompted, the enabled switches have no effect, so this offers the prompt. */
function PermissionBanner() {
  const { t } = useTranslation();
  const { permissionStatus, isEnabled, hasRequested } = useReminderPermission();
  if (!isEnabled || hasRequested || permissionStatus !== 'undetermined') {
    return <ReminderBanner />;
  }
  return (
    <Banner
      icon="bell-outline"
      message={t('settings.notifications.permission')}
      action={{ label: t('settings.notifications.allow'), onPress: requestReminderPermission }}
    />
  );
}

export default function NotificationSettings() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();

  return (
    <>
      <SettingsGroup title={t('settings.notifications.title')}>
        {TOGGLES.map(({ key, preference }) => (
          <SwitchRow
            key={key}
            label={t(`settings.notifications.${key}.title`)}
            detail={t(`settings.notifications.${key}.detail`)}
            value={preferences[preference]}
            onChange={(isEnabled) => usePreferencesStore.setState({ [preference]: isEnabled })}
            style={styles.row}
          />
        ))}
      </SettingsGroup>
      <PermissionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
});
