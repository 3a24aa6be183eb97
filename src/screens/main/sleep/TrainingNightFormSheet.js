import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../../functions/src/domain/limits';
import {
  getLastPlanDate,
  getPlanQueryRange,
} from '../../../../functions/src/domain/trainingNights';
import SettlingFields from '../../../components/care/SettlingFields';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import DateTimeField from '../../../components/forms/DateTimeField';
import FormSheet from '../../../components/forms/FormSheet';
import NumberField from '../../../components/forms/NumberField';
import WakeTimeField from '../../../components/care/WakeTimeField';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useCareEventsInRange } from '../../../hooks/useCareEvents';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecords';
import { useTrainingNights } from '../../../hooks/useSleepPlans';
import { formatDateSpan } from '../../../i18n/formatters';
import { formatSleepTimes } from '../../../i18n/sleepText';
import {
  createCareEvent,
  deleteCareEvent,
  updateCareEvent,
} from '../../../services/careEventService';
import { getEditedUtcOffset } from '../../../utils/dates';
import {
  findBedtimeError,
  findOverlappingSleep,
  suggestNightTimes,
} from '../../../utils/sleepPlans';

function toFormValues({ startAt, endAt, wakingCount = 0, settleMin = null, difficulty = null }) {
  return { startAt, endAt, wakingCount, settleMin, difficulty };
}

function NightForm({ plan, sleep }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { nights } = useTrainingNights(plan);
  const { records: events } = useCareEventsInRange(plan.childId, getPlanQueryRange(plan));
  const [defaultValues] = useState(() =>
    toFormValues(sleep ?? suggestNightTimes(plan, nights, now)),
  );
  const form = useForm({ defaultValues });
  const { control } = form;
  const bedtimeLabel = t('sleepTraining.nightForm.bedtime');

  function validateBedtime(startAt) {
    if (startAt === null) {
      return t('form.choose', { label: bedtimeLabel });
    }
    const utcOffsetMinutes = getEditedUtcOffset(sleep, sleep?.startAt, startAt);
    const errorKey = findBedtimeError(plan, { startAt, utcOffsetMinutes });
    const dates = formatDateSpan(plan.startDate, getLastPlanDate(plan));
    return !errorKey || t(`sleepTraining.nightForm.${errorKey}`, { dates });
  }

  function validateOverlap(endAt, { startAt }) {
    const other = findOverlappingSleep(events, { id: sleep?.id, startAt, endAt }, now);
    return !other || t('sleepTraining.nightForm.overlap', { times: formatSleepTimes(other) });
  }

  function handleSubmit(values) {
    return sleep
      ? updateCareEvent(sleep, values)
      : createCareEvent({ ...values, childId: plan.childId, type: 'sleep' });
  }

  return (
    <FormSheet
      form={form}
      icon={CARE_TYPES.sleep.icon}
      tone={CARE_TYPES.sleep.tone}
      title={t(sleep ? 'sleepTraining.nightForm.editTitle' : 'sleepTraining.nightForm.addTitle')}
      subtitle={plan.method}
      onSubmit={handleSubmit}
      onDelete={sleep && (() => deleteCareEvent(sleep))}
    >
      <DateTimeField
        control={control}
        name="startAt"
        label={bedtimeLabel}
        emptyText={t('sleepEnd.pickTime')}
        dependentNames={['endAt']}
        validate={validateBedtime}
      />
      <WakeTimeField control={control} validate={validateOverlap} />
      <NumberField
        control={control}
        name="wakingCount"
        label={t('sleepTraining.nightForm.wakings')}
        unit={t('sleepTraining.nightForm.wakingUnit')}
        range={RANGES.wakingCount}
        step={1}
        isRequired
      />
      <SettlingFields control={control} />
    </FormSheet>
  );
}

/** Enters a whole night as one sleep, or edits the one with `eventId`. */
export default function TrainingNightFormSheet({ route }) {
  // The form keeps its input even if the partner deletes the plan meanwhile.
  const [plan] = useState(useRecord('sleepPlans', route.params.planId));
  const [sleep] = useState(useRecord('careEvents', route.params.eventId));
  return plan ? <NightForm plan={plan} sleep={sleep} /> : <MissingRecordSheet />;
}
