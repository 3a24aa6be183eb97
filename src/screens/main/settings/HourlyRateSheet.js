import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_HOURLY_RATE_JPY, RANGES } from '../../../../functions/src/domain/limits';
import FormSheet from '../../../components/forms/FormSheet';
import NumberField from '../../../components/forms/NumberField';
import { useFamily } from '../../../hooks/useFamily';
import { updateHourlyRate } from '../../../services/familyService';

const RATE_PRESETS_JPY = [DEFAULT_HOURLY_RATE_JPY, 1500, 2000];
const RATE_STEP_JPY = 50;

export default function HourlyRateSheet() {
  const { t } = useTranslation();
  const [family] = useState(useFamily());
  const form = useForm({ defaultValues: { hourlyRateJpy: family.hourlyRateJpy } });

  return (
    <FormSheet
      form={form}
      icon="cash-multiple"
      tone="play"
      title={t('settings.rate.title')}
      subtitle={t('settings.rate.subtitle')}
      onSubmit={({ hourlyRateJpy }) => updateHourlyRate(family, hourlyRateJpy)}
    >
      <NumberField
        control={form.control}
        name="hourlyRateJpy"
        label={t('settings.rate.label')}
        hint={t('settings.rate.hint')}
        unit={t('settings.rate.unit')}
        range={RANGES.hourlyRateJpy}
        step={RATE_STEP_JPY}
        presets={RATE_PRESETS_JPY}
        isRequired
      />
    </FormSheet>
  );
}
