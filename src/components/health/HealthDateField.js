import { useTranslation } from 'react-i18next';
import { findBeforeBirthMessage } from '../../i18n/healthText';
import DateField from '../forms/DateField';

/** The form's `date`, from the child's birth to today. `validate` adds a rule, as in DateField. */
export default function HealthDateField({ control, child, validate = () => true }) {
  const { t } = useTranslation();
  return (
    <DateField
      control={control}
      name="date"
      label={t('health.date')}
      validate={(date, formValues) =>
        findBeforeBirthMessage(child, date) ?? validate(date, formValues)
      }
    />
  );
}
