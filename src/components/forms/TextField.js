import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import Input from './Input';

/** Text over `maxLength` gets a message instead of being cut. `validate` returns true or a message. */
export default function TextField({
  control,
  name,
  label,
  hint,
  maxLength,
  isRequired = false,
  validate = () => true,
  children,
  ...inputProps
}) {
  const { t } = useTranslation();

  function validateText(value) {
    const { length } = value.trim();
    if (isRequired && length === 0) {
      return t('form.required', { label });
    }
    return length > maxLength ? t('form.tooLong', { label, maxLength, length }) : validate(value);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <Field label={label} hint={hint} error={error?.message} shortcuts={children}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
