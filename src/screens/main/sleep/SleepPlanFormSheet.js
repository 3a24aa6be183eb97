import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import Chip from '../../../components/common/Chip';
import ChipRow from '../../../components/common/ChipRow';
import DateField from '../../../components/forms/DateField';
import FormSheet from '../../../components/forms/FormSheet';
import TextField from '../../../components/forms/TextField';
import { useToday } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecords';
import {
  deleteSleepPlan,
  startSleepPlan,
  updateSleepPlan,
} from '../../../services/sleepPlanService';

const METHOD_KEYS = ['routine', 'checkIns', 'chair', 'pickUp'];

function MethodChips({ form }) {
  const { t } = useTranslation();
  const method = useWatch({ control: form.control, name: 'method' });
  const labels = METHOD_KEYS.map((key) => t(`sleepTraining.planForm.methods.${key}`));

  return (
    <ChipRow>
      {labels.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={method === label}
          onPress={() =>
            form.setValue('method', label, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </ChipRow>
  );
}

export default function SleepPlanFormSheet({ route }) {
  const { t } = useTranslation();
  const { childId, planId } = route.params;
  const today = useToday();
  const child = useRecord('children', childId);
  const [plan] = useState(useRecord('sleepPlans', planId));
  const { method = '', startDate = today, endDate = null } = plan ?? {};
  const form = useForm({ defaultValues: { method, startDate, endDate } });
  const { control } = form;

  const validateStart = (date) =>
    date >= child.birthDate || t('sleepTraining.planForm.beforeBirth');
  const validateEnd = (date, values) =>
    date >= values.startDate || t('sleepTraining.planForm.beforeStart');

  return (
    <FormSheet
      form={form}
      icon="bed-outline"
      tone="sleep"
      title={t(plan ? 'sleepTraining.planForm.editTitle' : 'sleepTraining.planForm.addTitle')}
      subtitle={t('children.sharedProfile')}
      onSubmit={(values) =>
        plan ? updateSleepPlan(plan, values) : startSleepPlan({ ...values, childId })
      }
      onDelete={plan && (() => deleteSleepPlan(plan))}
      deletion={{
        title: t('sleepTraining.planForm.deleteTitle'),
        message: t('sleepTraining.planForm.deleteMessage'),
      }}
    >
      <TextField
        control={control}
        name="method"
        label={t('sleepTraining.planForm.method')}
        placeholder={t('sleepTraining.planForm.methodPlaceholder')}
        maxLength={MAX_LENGTHS.title}
        isRequired
      >
        <MethodChips form={form} />
      </TextField>
      <DateField
        control={control}
        name="startDate"
        label={t('sleepTraining.planForm.startDate')}
        hint={t('sleepTraining.planForm.startHint')}
        validate={validateStart}
      />
      {endDate !== null && (
        <DateField
          control={control}
          name="endDate"
          label={t('sleepTraining.planForm.endDate')}
          validate={validateEnd}
        />
      )}
    </FormSheet>
  );
}
