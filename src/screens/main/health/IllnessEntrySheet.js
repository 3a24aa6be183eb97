import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS, RANGES } from '../../../../functions/src/domain/limits';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateTimeField from '../../../components/forms/DateTimeField';
import FormSheet from '../../../components/forms/FormSheet';
import NumberField from '../../../components/forms/NumberField';
import TextField from '../../../components/forms/TextField';
import AnyValueRule from '../../../components/health/AnyValueRule';
import { HEALTH_ICONS, SYMPTOMS, TEMPERATURE_METRIC } from '../../../constants/health';
import { useRecord } from '../../../hooks/useRecords';
import { findBeforeBirthMessage, getSymptomName } from '../../../i18n/healthText';
import {
  createIllnessEntry,
  deleteIllnessEntry,
  updateIllnessEntry,
} from '../../../services/illnessService';
import { toDateString } from '../../../utils/dates';

function pickEntryValues({ at, tempC = null, symptoms = [], note = '' }) {
  return { at, tempC, symptoms, note };
}

function hasObservation({ tempC, symptoms, note }) {
  return tempC !== null || symptoms.length > 0 || note.trim() !== '';
}

export default function IllnessEntrySheet({ route }) {
  const { t } = useTranslation();
  const child = useRecord('children', route.params.childId);
  // Edits are computed against the version that the form opened with.
  const [entry] = useState(useRecord('illnessEntries', route.params.entryId));
  const [defaultValues] = useState(() => pickEntryValues(entry ?? { at: Date.now() }));
  const form = useForm({ defaultValues });
  const { control } = form;
  const symptoms = [...new Set([...SYMPTOMS, ...defaultValues.symptoms])];

  function handleSubmit(formValues) {
    const values = pickEntryValues(formValues);
    return entry
      ? updateIllnessEntry(entry, values)
      : createIllnessEntry({ childId: child.id, ...values });
  }

  return (
    <FormSheet
      form={form}
      {...HEALTH_ICONS.illness}
      title={t('health.illness.formTitle')}
      subtitle={child.name}
      onSubmit={handleSubmit}
      onDelete={entry && (() => deleteIllnessEntry(entry))}
    >
      <AnyValueRule form={form} hasValue={hasObservation} message={t('health.illness.required')} />
      <NumberField
        control={control}
        name="tempC"
        label={t('health.illness.temperature')}
        unit={TEMPERATURE_METRIC.unit}
        range={RANGES.tempC}
        isDecimal
      />
      <ChoiceField
        control={control}
        name="symptoms"
        label={t('health.illness.symptoms')}
        options={symptoms.map((value) => ({ value, label: getSymptomName(value) }))}
        isMultiple
      />
      <DateTimeField
        control={control}
        name="at"
        label={t('health.illness.time')}
        validate={(at) => findBeforeBirthMessage(child, toDateString(at)) ?? true}
      />
      <TextField
        control={control}
        name="note"
        label={t('health.illness.note')}
        placeholder={t('health.illness.notePlaceholder')}
        maxLength={MAX_LENGTHS.note}
        multiline
      />
    </FormSheet>
  );
}
