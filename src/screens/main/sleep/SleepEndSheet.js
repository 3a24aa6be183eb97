import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SettlingFields from '../../../components/care/SettlingFields';
import Chip from '../../../components/common/Chip';
import ChipRow from '../../../components/common/ChipRow';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import Field from '../../../components/forms/Field';
import FormSheet from '../../../components/forms/FormSheet';
import WakeTimeField from '../../../components/care/WakeTimeField';
import { CARE_TYPES } from '../../../constants/careTypes';
import { HOUR_MS } from '../../../constants/time';
import { useRunningSleeps } from '../../../hooks/useCareEvents';
import { useToday } from '../../../hooks/useClock';
import { useUid } from '../../../hooks/useFamily';
import { useRecord } from '../../../hooks/useRecords';
import { formatDateTime } from '../../../i18n/formatters';
import { deleteCareEvent, stopSleep } from '../../../services/careEventService';

const PRESET_HOURS = [1, 2, 4, 8, 10];

function DurationChips({ form }) {
  const { t } = useTranslation();
  const [startAt, endAt] = useWatch({ control: form.control, name: ['startAt', 'endAt'] });

  return (
    <Field label={t('sleepEnd.duration')}>
      <ChipRow>
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={t('format.hours', { hours })}
            isSelected={endAt === startAt + hours * HOUR_MS}
            onPress={() =>
              form.setValue('endAt', startAt + hours * HOUR_MS, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function SleepEndForm({ sleep }) {
  const { t } = useTranslation();
  const uid = useUid();
  const today = useToday();
  const runningSleeps = useRunningSleeps(sleep.childId);
  const { startAt, settleMin, difficulty } = sleep;
  const form = useForm({ defaultValues: { startAt, endAt: null, settleMin, difficulty } });

  function handleSubmit(values) {
    const { endAt } = values;
    stopSleep(sleep, values);
    // The partner's timer for the same sleep ends too. One that started later is another sleep.
    runningSleeps
      .filter((other) => other.id !== sleep.id && other.startAt < endAt)
      .forEach((other) => stopSleep(other, { endAt }));
  }

  return (
    <FormSheet
      form={form}
      icon={CARE_TYPES.sleep.icon}
      tone={CARE_TYPES.sleep.tone}
      title={t('sleepEnd.title')}
      subtitle={t('sleepEnd.started', { time: formatDateTime(startAt, today) })}
      onSubmit={handleSubmit}
      onDelete={sleep.loggerId === uid ? () => deleteCareEvent(sleep) : undefined}
    >
      <DurationChips form={form} />
      <WakeTimeField control={form.control} />
      <SettlingFields control={form.control} />
    </FormSheet>
  );
}

/** Asks either parent for the real end of a sleep whose timer was not stopped. */
export default function SleepEndSheet({ route }) {
  const [sleep] = useState(useRecord('careEvents', route.params.eventId));
  return sleep ? <SleepEndForm sleep={sleep} /> : <MissingRecordSheet />;
}
