import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { LANGUAGES } from '../../i18n';
import { usePreferencesStore } from '../../stores/preferencesStore';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import SettingsGroup from './SettingsGroup';

function PreferenceChoice({ name, values }) {
  const { t } = useTranslation();
  const selectedValue = usePreferencesStore((state) => state[name]);
  const label = t(`settings.${name}.title`);

  return (
    <View style={styles.row}>
      <AppText weight="semibold">{label}</AppText>
      <ChipRow role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`settings.${name}.${value}`)}
            isSelected={value === selectedValue}
            onPress={() => usePreferencesStore.setState({ [name]: value })}
          />
        ))}
      </ChipRow>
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
