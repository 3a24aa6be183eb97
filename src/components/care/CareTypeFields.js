import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../functions/src/domain/limits';
import { BREAST_SIDES, DIAPER_KINDS } from '../../constants/careTypes';
import { findEndError } from '../../utils/timeValidation';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import NumberField from '../forms/NumberField';
import SettlingFields from './SettlingFields';

function SideField({ control }) {
  const { t } = useTranslation();
  const options = BREAST_SIDES.map((value) => ({ value, label: t(`care.sides.${value}`) }));
  return (
    <ChoiceField control={control} name="side" label={t('care.fields.side')} options={options} />
  );
}

function AmountField({ control }) {
  const { t } = useTranslation();
  return (
    <NumberField
      control={control}
      name="amountMl"
      label={t('care.fields.amountMl')}
      unit="ml"
      range={RANGES.amountMl}
      step={10}
      presets={[80, 120, 160, 200]}
    />
  );
}

function DiaperField({ control }) {
  const { t } = useTranslation();
  const options = DIAPER_KINDS.map((value) => ({ value, label: t(`care.diapers.${value}`) }));
  return (
    <ChoiceField
      control={control}
      name="diaper"
      label={t('care.fields.diaper')}
      options={options}
    />
  );
}

function SleepEndField({ control }) {
  const { t } = useTranslation();

  function validateEnd(endAt, { startAt }) {
    const errorKey = findEndError(startAt, endAt);
    return !errorKey || t(`form.${errorKey}`);
  }

  return (
    <DateTimeField
      control={control}
      name="endAt"
      label={t('care.fields.endAt')}
      emptyText={t('care.stillAsleep')}
      validate={validateEnd}
    />
  );
}

const FIELDS_BY_TYPE = {
  breast: [SideField],
  bottle: [AmountField],
  diaper: [DiaperField],
  sleep: [SleepEndField, SettlingFields],
};

/** The fields that only one care type has, apart from the foods. */
export default function CareTypeFields({ control, type }) {
  return FIELDS_BY_TYPE[type]?.map((Fields, index) => <Fields key={index} control={control} />);
}
