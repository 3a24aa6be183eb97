import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../../functions/src/domain/limits';
import Banner from '../../../components/common/Banner';
import FormSheet from '../../../components/forms/FormSheet';
import NumberField from '../../../components/forms/NumberField';
import AnyValueRule from '../../../components/health/AnyValueRule';
import HealthDateField from '../../../components/health/HealthDateField';
import { GROWTH_METRICS, HEALTH_ICONS } from '../../../constants/health';
import { useToday } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecords';
import { formatMetricValue } from '../../../i18n/healthText';
import {
  createGrowthEntry,
  deleteGrowthEntry,
  updateGrowthEntry,
} from '../../../services/growthService';
import { findWeightTypedInGrams } from '../../../utils/growth';

function pickEntryValues({ date, weightKg = null, heightCm = null, headCm = null }) {
  return { date, weightKg, heightCm, headCm };
}

function hasMeasurement(values) {
  return Object.values(GROWTH_METRICS).some(({ field }) => values[field] !== null);
}

export default function GrowthEntrySheet({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecord('children', route.params.childId);
  // Edits are computed against the version that the form opened with.
  const [entry] = useState(useRecord('growthEntries', route.params.entryId));
  const form = useForm({ defaultValues: pickEntryValues(entry ?? { date: today }) });
  const { control } = form;
  const offeredWeightKg = findWeightTypedInGrams(useWatch({ control, name: 'weightKg' }));

  function handleSubmit(formValues) {
    const values = pickEntryValues(formValues);
    return entry
      ? updateGrowthEntry(entry, values)
      : createGrowthEntry({ childId: child.id, ...values });
  }

  const renderField = (metric) => (
    <NumberField
      control={control}
      name={GROWTH_METRICS[metric].field}
      label={t(`health.growth.fields.${metric}`)}
      unit={GROWTH_METRICS[metric].unit}
      range={RANGES[GROWTH_METRICS[metric].field]}
      isDecimal
    />
  );

  function renderWeightOffer() {
    const weight = formatMetricValue(offeredWeightKg, GROWTH_METRICS.weight);
    const applyOffer = () =>
      form.setValue('weightKg', offeredWeightKg, { shouldDirty: true, shouldValidate: true });
    return (
      <Banner
        icon="scale-bathroom"
        message={t('health.growth.gramsQuestion', { weight })}
        action={{ label: t('health.growth.useWeight', { weight }), onPress: applyOffer }}
      />
    );
  }

  return (
    <FormSheet
      form={form}
      {...HEALTH_ICONS.growth}
      title={t(entry ? 'health.growth.edit' : 'health.growth.add')}
      subtitle={child.name}
      onSubmit={handleSubmit}
      onDelete={entry && (() => deleteGrowthEntry(entry))}
    >
      <HealthDateField control={control} child={child} />
      <AnyValueRule form={form} hasValue={hasMeasurement} message={t('health.growth.required')} />
      {renderField('weight')}
      {offeredWeightKg !== null && renderWeightOffer()}
      {renderField('height')}
      {renderField('head')}
    </FormSheet>
  );
}
