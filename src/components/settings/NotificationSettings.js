import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePreferencesStore } from '../../stores/preferencesStore';
import SwitchRow from '../common/SwitchRow';
import SettingsGroup from './SettingsGroup';

const TOGGLES = [
  { key: 'vaccineAdvance', preference: 'isVaccineAdvanceReminderEnabled' },
  { key: 'vaccineDue', preference: 'isVaccineDueReminderEnabled' },
  { key: 'thankYou', preference: 'isThankYouAlertEnabled' },
];

export default function NotificationSettings() {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();

  return (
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
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
});
