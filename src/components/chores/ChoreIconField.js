import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CHORE_ICON_TONES } from '../../constants/choreIcons';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import ChipRow from '../common/ChipRow';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';
import Field from '../forms/Field';

export default function ChoreIconField({ control, name, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name });

  return (
    <Field label={label}>
      <ChipRow role="radiogroup" aria-label={label} style={styles.row}>
        {Object.entries(CHORE_ICON_TONES).map(([icon, tone]) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`chores.icons.${icon}`)}
            aria-checked={icon === field.value}
            isRepeatable
            onPress={() => field.onChange(icon)}
            style={[
              styles.option,
              { borderColor: colors[icon === field.value ? tone : 'surface'] },
            ]}
          >
            <IconCircle icon={icon} tone={tone} />
          </Touchable>
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs },
  option: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
});
