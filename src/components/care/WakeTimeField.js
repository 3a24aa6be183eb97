import { useTranslation } from 'react-i18next';
import { findEndError } from '../../utils/timeValidation';
import DateTimeField from '../forms/DateTimeField';

/**
 * A sleep's `endAt`, which must follow the form's `startAt`. With `isOptional`, null means that the
 * sleep is running. `validate` adds a rule.
 */
export default function WakeTimeField({ control, isOptional = false, validate = () => true }) {
  const { t } = useTranslation();

  function validateEnd(endAt, formValues) {
    if (endAt === null) {
      return isOptional || t('sleepEnd.required');
    }
    if (formValues.startAt === null) {
      return true;
    }
    const errorKey =
      endAt === formValues.startAt ? 'endBeforeStart' : findEndError(formValues.startAt, endAt);
    return errorKey ? t(`form.${errorKey}`) : validate(endAt, formValues);
  }

  return (
    <DateTimeField
      control={control}
      name="endAt"
      label={t('care.fields.endAt')}
      emptyText={t(isOptional ? 'care.stillAsleep' : 'sleepEnd.pickTime')}
      isClearable={isOptional}
      validate={validateEnd}
    />
  );
}
