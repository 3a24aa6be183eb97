import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PARENT_COLOURS } from '../../../functions/src/domain/parentColours';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useMembers } from '../../hooks/useFamily';
import { useTheme } from '../../hooks/useTheme';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Field from '../forms/Field';

const SWATCH_SIZE = 36;

/** The parent colors as swatches. The partner's shows their initial and cannot be selected. */
export default function ColourField({ control, name }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { partner } = useMembers();
  const label = t('settings.profile.colour');
  const takenMessage =
    partner && t('settings.profile.colourTaken', { partnerName: partner.displayName });
  // The partner can select the same color while this form is open.
  const validate = (colour) => colour !== partner?.colour || takenMessage;
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  return (
    <Field label={label} hint={t('settings.profile.colourHint')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {PARENT_COLOURS.map((colour) => {
          const isSelected = colour.light === field.value;
          const isTaken = colour.light === partner?.colour;
          return (
            <Touchable
              key={colour.name}
              role="radio"
              aria-label={t(`settings.profile.colours.${colour.name}`)}
              aria-checked={isSelected}
              accessibilityHint={isTaken ? takenMessage : undefined}
              disabled={isTaken}
              isRepeatable
              onPress={() => field.onChange(colour.light)}
              style={[styles.option, isSelected && [styles.ring, { borderColor: colour[scheme] }]]}
            >
              {isTaken ? (
                <Avatar uid={partner.id} size={SWATCH_SIZE} />
              ) : (
                <View style={[styles.swatch, { backgroundColor: colour[scheme] }]}>
                  {isSelected && <Icon name="check" color="onPrimary" />}
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const circle = { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.xs },
  option: { ...circle, width: SIZES.touchTarget, height: SIZES.touchTarget },
  ring: { borderWidth: 2 },
  swatch: { ...circle, width: SWATCH_SIZE, height: SWATCH_SIZE },
});
