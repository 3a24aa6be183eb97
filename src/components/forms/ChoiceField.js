import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toggleListItem } from '../../utils/textLists';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from './Field';

/**
 * Chips for `{ value, label, icon }` options. The form's value is one option's value or null, or an
 * array with `isMultiple`. Pressing the selected chip of an optional field clears it.
 */
export default function ChoiceField({
  control,
  name,
  label,
  hint,
  options,
  tone,
  isMultiple = false,
  isRequired = false,
  validate,
  children,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired && t('form.choose', { label }), validate },
  });
  const isSelected = (value) => (isMultiple ? field.value.includes(value) : field.value === value);

  function handlePress(value) {
    if (isMultiple) {
      field.onChange(toggleListItem(field.value, value));
    } else {
      field.onChange(isSelected(value) && !isRequired ? null : value);
    }
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            tone={tone}
            isSelected={isSelected(value)}
            onPress={() => handlePress(value)}
            {...chipProps}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}
