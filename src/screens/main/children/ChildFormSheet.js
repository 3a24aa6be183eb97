import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import AllergenFields, {
  toAllergenFormValues,
  toAllergens,
} from '../../../components/children/AllergenFields';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import FormSheet from '../../../components/forms/FormSheet';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import { useRecord } from '../../../hooks/useRecords';
import { createChild, updateChild } from '../../../services/childService';

const NEW_CHILD = { name: '', birthDate: null, sex: null, solidsStarted: false, allergens: [] };

function toFormValues({ name, birthDate, sex, solidsStarted, allergens }) {
  return { name, birthDate, sex, solidsStarted, ...toAllergenFormValues(allergens) };
}

export default function ChildFormSheet({ route }) {
  const { t } = useTranslation();
  // Edits are computed against the version that the form opened with.
  const [child] = useState(useRecord('children', route.params?.childId));
  const form = useForm({ defaultValues: toFormValues(child ?? NEW_CHILD) });
  const { control } = form;

  function handleSubmit(values) {
    const { name, birthDate, sex, solidsStarted } = values;
    const fields = { name, birthDate, sex, solidsStarted, allergens: toAllergens(values) };
    return child ? updateChild(child, fields) : createChild(fields);
  }

  return (
    <FormSheet
      form={form}
      icon="baby-face-outline"
      title={t(child ? 'children.edit' : 'children.add')}
      subtitle={t('children.sharedProfile')}
      onSubmit={handleSubmit}
      onDelete={child && (() => updateChild(child, { archived: true }))}
      deletion={{
        title: t('children.archiveTitle', { name: child?.name }),
        message: t('children.archiveMessage'),
        confirmLabel: t('children.archive'),
      }}
    >
      <TextField
        control={control}
        name="name"
        label={t('children.name')}
        maxLength={MAX_LENGTHS.name}
        isRequired
        autoCapitalize="words"
      />
      <DateField control={control} name="birthDate" label={t('children.birthDate')} />
      <ChoiceField
        control={control}
        name="sex"
        label={t('children.sex')}
        hint={t('children.sexHint')}
        options={['f', 'm'].map((value) => ({ value, label: t(`children.sexes.${value}`) }))}
        isRequired
      />
      <SwitchField
        control={control}
        name="solidsStarted"
        label={t('children.solidsStarted')}
        detail={t('children.solidsHint')}
      />
      <AllergenFields control={control} />
    </FormSheet>
  );
}
