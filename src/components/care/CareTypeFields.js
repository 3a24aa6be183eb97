import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../functions/src/domain/limits';
import { DIAPER_KINDS } from '../../constants/careTypes';
import { getDiaperKindName } from '../../i18n/careText';
import { findEndError } from '../../utils/timeValidation';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import NumberField from '../forms/NumberField';
import NursingFields from '../nursing/NursingFields';
import MedicineFields from './MedicineFields';
import SettlingFields from './SettlingFields';

const AMOUNT_PRESETS_ML = { bottle: [80, 120, 160, 200], pumping: [30, 60, 90, 120] };

function AmountField({ control, event }) {
  const { t } = useTranslation();
  return (
    <NumberField
      control={control}
      name="amountMl"
      label={t('care.fields.amountMl')}
      unit="ml"
      range={RANGES.amountMl}
      step={10}
      presets={AMOUNT_PRESETS_ML[event.type]}
    />
  );
}

function DiaperField({ control, event }) {
  const { t } = useTranslation();
  const options = DIAPER_KINDS.map((value) => ({
    value,
    label: getDiaperKindName(event.type, value),
  }));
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
  breast: [NursingFields],
  bottle: [AmountField],
  diaper: [DiaperField],
  sleep: [SleepEndField, SettlingFields],
  pumping: [AmountField],
  medicine: [MedicineFields],
  potty: [DiaperField],
};

/** The fields that only one care type has, apart from the foods. */
export default function CareTypeFields({ control, event }) {
  return FIELDS_BY_TYPE[event.type]?.map((Fields, index) => (
    <Fields key={index} control={control} event={event} />
  ));
}
