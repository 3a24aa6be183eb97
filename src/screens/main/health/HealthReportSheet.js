import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import RadioChips from '../../../components/common/RadioChips';
import DateField from '../../../components/forms/DateField';
import FormSheet from '../../../components/forms/FormSheet';
import { useToday } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecords';
import { shareHealthReport } from '../../../services/healthReportService';
import { selectIsRangeComplete } from '../../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../../stores/familyDataStore';
import { addDaysToDate, addMonthsToDate, getDateRange } from '../../../utils/dates';

/** Returns the first date of each preset period. All of them end today. */
function getPresetFirstDates(child, today) {
  return {
    week: addDaysToDate(today, -7),
    month: addMonthsToDate(today, -1),
    year: addMonthsToDate(today, -12),
    all: child.birthDate,
  };
}

/** The route can give `firstDate` and `lastDate`. The default is the last month. */
export default function HealthReportSheet({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecord('children', route.params.childId);
  const presets = getPresetFirstDates(child, today);
  const form = useForm({
    defaultValues: {
      firstDate: route.params.firstDate ?? presets.month,
      lastDate: route.params.lastDate ?? today,
    },
  });
  const { control } = form;
  const { firstDate, lastDate } = useWatch({ control });
  const isComplete = useFamilyDataStore((state) =>
    selectIsRangeComplete(state, 'careEvents', getDateRange(firstDate, lastDate)),
  );
  const presetNames = Object.keys(presets);

  return (
    <FormSheet
      form={form}
      icon="file-document-outline"
      title={t('health.export.title')}
      subtitle={t('health.export.subtitle', { name: child.name })}
      submitLabel={t('health.export.share')}
      onSubmit={(dates) => shareHealthReport({ child, today, ...dates })}
    >
      <RadioChips
        label={t('health.export.period')}
        options={presetNames.map((value) => ({
          value,
          label: t(`health.export.presets.${value}`),
        }))}
        value={presetNames.find((name) => presets[name] === firstDate && lastDate === today)}
        onChange={(name) => form.reset({ firstDate: presets[name], lastDate: today })}
      />
      <DateField control={control} name="firstDate" label={t('health.export.firstDate')} />
      <DateField
        control={control}
        name="lastDate"
        label={t('health.export.lastDate')}
        validate={(date, values) => date >= values.firstDate || t('health.export.reversedDates')}
      />
      {!isComplete && <HistoryGapBanner />}
      <AppText size="small" color="textMuted">
        {t('health.export.contents')}
      </AppText>
    </FormSheet>
  );
}
