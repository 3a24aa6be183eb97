import { useTranslation } from 'react-i18next';
import { findEndError } from '../../utils/timeValidation';
import DateTimeField from '../forms/DateTimeField';

/** A required `endAt` that follows the form's `startAt`. `validate` adds a rule. */
export default function WakeTimeField({ control, validate = () => true }) {
  const { t } = useTranslation();

  function validateEnd(endAt, formValues) {
    if (endAt === null) {
      return t('sleepEnd.required');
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
      emptyText={t('sleepEnd.pickTime')}
      validate={validateEnd}
    />
  );
}
