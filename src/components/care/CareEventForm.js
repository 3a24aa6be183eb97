import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import { CARE_TYPES } from '../../constants/careTypes';
import { useFoodCautions } from '../../hooks/useFoodCautions';
import { inferSide } from '../../utils/nursingTimer';
import CheckboxRow from '../common/CheckboxRow';
import DateTimeField from '../forms/DateTimeField';
import FormSheet from '../forms/FormSheet';
import ListField, { createListValue, getListItems } from '../forms/ListField';
import TextField from '../forms/TextField';
import CareTypeFields from './CareTypeFields';
import CautionBanner from './CautionBanner';
import RecentFoodChips from './RecentFoodChips';

const EDITABLE_FIELDS = [
  'startAt',
  'endAt',
  'amountMl',
  'side',
  'leftMin',
  'rightMin',
  'diaper',
  'settleMin',
  'difficulty',
  'medicineName',
  'medicineAmount',
  'note',
];

function toFormValues(event) {
  const values = Object.fromEntries(EDITABLE_FIELDS.map((name) => [name, event[name]]));
  return { ...values, foods: createListValue(event.foods) };
}

function toEventValues(event, values) {
  // Only a sleep has an end field. Any other event keeps its duration when its time changes.
  const hasFixedDuration = event.type !== 'sleep' && event.endAt !== null;
  const endAt = hasFixedDuration ? event.endAt + values.startAt - event.startAt : values.endAt;
  return { ...values, endAt, side: inferSide(values), foods: getListItems(values.foods) };
}

const getCautionKey = ({ food, allergenGroup, isChildAllergen }) =>
  [food, allergenGroup, isChildAllergen].join('/');

/** The form for the values of `event`, which has no `id` when it is new. `onSubmit` gets the edited fields. */
export default function CareEventForm({ event, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toFormValues(event) });
  const { control } = form;
  const [foodList, startAt] = useWatch({ control, name: ['foods', 'startAt'] });
  const foods = getListItems(foodList);
  const { cautions, childName } = useFoodCautions({ childId: event.childId, foods, startAt });
  const [acknowledgedKeys, setAcknowledgedKeys] = useState([]);
  const isAcknowledged = cautions.every((item) => acknowledgedKeys.includes(getCautionKey(item)));
  const { icon, tone } = CARE_TYPES[event.type];

  function addFood(food) {
    const items = [...foodList.items, food];
    form.setValue('foods', { ...foodList, items }, { shouldDirty: true, shouldValidate: true });
  }

  // The medicine fields come first, so that the last dose is visible without scrolling.
  const isTimeAfterFields = event.type === 'medicine';
  const timeField = (
    <DateTimeField
      control={control}
      name="startAt"
      dependentNames={['endAt']}
      label={t(event.type === 'sleep' ? 'care.fields.sleepStartAt' : 'care.fields.startAt')}
    />
  );

  return (
    <FormSheet
      form={form}
      icon={icon}
      tone={tone}
      title={t(`care.types.${event.type}`)}
      isSubmitDisabled={!isAcknowledged}
      disabledReason={t('cautions.unacknowledged')}
      onSubmit={(values) => onSubmit(toEventValues(event, values))}
      {...sheetProps}
    >
      {!isTimeAfterFields && timeField}
      <CareTypeFields control={control} event={event} />
      {isTimeAfterFields && timeField}
      {event.type === 'food' && (
        <ListField
          control={control}
          name="foods"
          label={t('care.fields.foods')}
          placeholder={t('care.foodPlaceholder')}
          isFlagged={(food) => cautions.some((caution) => caution.food === food)}
        />
      )}
      {cautions.length > 0 && (
        <CautionBanner cautions={cautions} childName={childName}>
          <CheckboxRow
            tone="danger"
            label={t('cautions.acknowledge')}
            isChecked={isAcknowledged}
            onChange={(isChecked) =>
              setAcknowledgedKeys(isChecked ? cautions.map(getCautionKey) : [])
            }
          />
        </CautionBanner>
      )}
      {event.type === 'food' && (
        <RecentFoodChips childId={event.childId} excludedFoods={foods} onSelect={addFood} />
      )}
      <TextField
        control={control}
        name="note"
        label={t(event.type === 'note' ? 'care.fields.noteText' : 'care.fields.note')}
        placeholder={t('care.notePlaceholder')}
        maxLength={MAX_LENGTHS.note}
        isRequired={event.type === 'note'}
        multiline
      />
    </FormSheet>
  );
}
