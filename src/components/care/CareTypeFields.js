import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../functions/src/domain/limits';
import { DIAPER_KINDS } from '../../constants/careTypes';
import { getDiaperKindName } from '../../i18n/careText';
import { isRunningSleep } from '../../utils/careEvents';
import ChoiceField from '../forms/ChoiceField';
import NumberField from '../forms/NumberField';
import NursingFields from '../nursing/NursingFields';
import MedicineFields from './MedicineFields';
import SettlingFields from './SettlingFields';
import WakeTimeField from './WakeTimeField';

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

function SleepFields({ control, event }) {
  return (
    <>
      <WakeTimeField control={control} isOptional={isRunningSleep(event)} />
      <SettlingFields control={control} />
    </>
  );
}

const FIELDS_BY_TYPE = {
  breast: NursingFields,
  bottle: AmountField,
  diaper: DiaperField,
  sleep: SleepFields,
  pumping: AmountField,
  medicine: MedicineFields,
  potty: DiaperField,
};

/** The fields that only one care type has, apart from the foods. */
export default function CareTypeFields({ control, event }) {
  const Fields = FIELDS_BY_TYPE[event.type];
  return Fields ? <Fields control={control} event={event} /> : null;
}
