import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatDate } from '../../i18n/formatters';
import { toDateString, toInstant } from '../../utils/dates';
import { findDateError } from '../../utils/timeValidation';
import DateInput from './DateInput';
import Field from './Field';

/**
 * A required date that is not in the future. The form's value is a date string or null.
 * `validate(date, formValues)` adds a rule, and returns true or a message.
 */
export default function DateField({ control, name, label, hint, validate = () => true, style }) {
  const { t } = useTranslation();
  const today = useToday();

  function validateDate(date, formValues) {
    const errorKey = findDateError(date, {
      today,
      savedDate: formState.defaultValues[name],
    });
    return errorKey ? t(`form.${errorKey}`, { label }) : validate(date, formValues);
  }

  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { validate: validateDate },
  });

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <DateInput
        mode="date"
        label={label}
        text={field.value ? formatDate(field.value, 'long') : t('form.pickDate')}
        instant={field.value && toInstant(field.value)}
        hasError={fieldState.invalid}
        onChange={(instant) => field.onChange(toDateString(instant))}
      />
    </Field>
  );
}
