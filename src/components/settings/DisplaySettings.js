import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { LANGUAGES } from '../../i18n';
import { usePreferencesStore } from '../../stores/preferencesStore';
import AppText from '../common/AppText';
import RadioChips from '../common/RadioChips';
import SettingsGroup from './SettingsGroup';

function PreferenceChoice({ name, values }) {
  const { t } = useTranslation();
  const selectedValue = usePreferencesStore((state) => state[name]);
  const label = t(`settings.${name}.title`);

  return (
    <View style={styles.row}>
      <AppText weight="semibold">{label}</AppText>
      <RadioChips
        label={label}
        options={values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }))}
        value={selectedValue}
        onChange={(value) => usePreferencesStore.setState({ [name]: value })}
      />
    </View>
  );
}

export default function DisplaySettings() {
  const { t } = useTranslation();

  return (
    <SettingsGroup title={t('settings.display')}>
      <PreferenceChoice name="language" values={['system', ...LANGUAGES]} />
      <PreferenceChoice name="theme" values={['system', 'light', 'dark']} />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md, paddingBottom: SPACING.sm },
});
