import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../i18n/formatters';
import { parseDecimal, parseInteger, toNumberText } from '../../utils/numberInput';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import IconButton from '../common/IconButton';
import Field from './Field';
import Input from './Input';

/**
 * The form's value is a number, null while the input is empty, or NaN while it is not a number.
 * `range` is `{ min, max }`. `step` adds a stepper, and `presets` add chips.
 */
export default function NumberField({
  control,
  name,
  label,
  hint,
  unit,
  range,
  step,
  presets = [],
  isDecimal = false,
  isRequired = false,
  style,
  children,
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');

  function parseText(text) {
    return text.trim() === '' ? null : ((isDecimal ? parseDecimal : parseInteger)(text) ?? NaN);
  }

  function validateNumber(number) {
    const isValid = number === null ? !isRequired : number >= range.min && number <= range.max;
    const limits = { min: formatNumber(range.min), max: formatNumber(range.max) };
    return (
      isValid || t(isDecimal ? 'form.numberRange' : 'form.integerRange', { label, unit, ...limits })
    );
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateNumber } });

  function handleChangeText(text) {
    setTypedText(text);
    onChange(parseText(text));
  }

  const renderStepButton = (direction, icon, labelKey) => (
    <IconButton
      icon={icon}
      color="primary"
      label={t(labelKey, { label })}
      isRepeatable
      onPress={() =>
        onChange(Math.min(range.max, Math.max(range.min, (value || 0) + direction * step)))
      }
    />
  );

  const shortcuts = (
    <>
      {presets.length > 0 && (
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={t('format.quantity', { amount: formatNumber(preset), unit })}
              isSelected={value === preset}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipRow>
      )}
      {children}
    </>
  );

  return (
    <Field label={label} hint={hint} error={error?.message} shortcuts={shortcuts} style={style}>
      <Input
        ref={ref}
        label={label}
        inputMode={isDecimal ? 'decimal' : 'numeric'}
        value={Object.is(parseText(typedText), value) ? typedText : toNumberText(value)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        hasError={Boolean(error)}
        trailing={
          <>
            <AppText color="textMuted">{unit}</AppText>
            {step && (
              <View style={styles.stepper}>
                {renderStepButton(-1, 'minus', 'form.decrease')}
                {renderStepButton(1, 'plus', 'form.increase')}
              </View>
            )}
          </>
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginRight: -SPACING.sm },
});
