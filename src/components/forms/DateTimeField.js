import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../constants/time';
import { useCurrentMinute } from '../../hooks/useClock';
import { formatDateTime } from '../../i18n/formatters';
import { toDateString } from '../../utils/dates';
import { findInstantError } from '../../utils/timeValidation';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import DateInput from './DateInput';
import Field from './Field';

const SHIFT_MINUTES = [5, 15, 30];

/**
 * A time that is not in the future. The form's value is an instant, or null, shown as `emptyText`.
 * `isClearable` adds a chip that restores null. `validate(instant, formValues)` adds a rule, and
 * returns true or a message. A change validates the fields in `dependentNames` again.
 */
export default function DateTimeField({
  control,
  name,
  label,
  hint,
  emptyText,
  isClearable = false,
  dependentNames,
  validate = () => true,
}) {
  const { t } = useTranslation();
  const now = useCurrentMinute();

  function validateInstant(instant, formValues) {
    const errorKey = findInstantError(instant, {
      now,
      savedInstant: formState.defaultValues[name],
    });
    return errorKey ? t(`form.${errorKey}`, { label }) : validate(instant, formValues);
  }

  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { validate: validateInstant, deps: dependentNames },
  });

  const shortcuts = (
    <ChipRow role="group" aria-label={t('form.adjust', { label })}>
      {SHIFT_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={`−${t('format.minutes', { minutes })}`}
          onPress={() => field.onChange((field.value ?? Date.now()) - minutes * MINUTE_MS)}
        />
      ))}
      <Chip label={t('form.now')} onPress={() => field.onChange(Date.now())} />
      {isClearable && field.value !== null && (
        <Chip label={emptyText} onPress={() => field.onChange(null)} />
      )}
    </ChipRow>
  );

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} shortcuts={shortcuts}>
      <DateInput
        mode="datetime"
        label={label}
        text={field.value === null ? emptyText : formatDateTime(field.value, toDateString(now))}
        instant={field.value}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
    </Field>
  );
}
