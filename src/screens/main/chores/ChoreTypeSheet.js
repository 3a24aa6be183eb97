import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import ChoreIconField from '../../../components/chores/ChoreIconField';
import ChoreMinutesField from '../../../components/chores/ChoreMinutesField';
import FormSheet from '../../../components/forms/FormSheet';
import TextField from '../../../components/forms/TextField';
import { CHORE_ICON_TONES, DEFAULT_CHORE_ICON } from '../../../constants/choreIcons';
import { useChoreTypes } from '../../../hooks/useChoreTypes';
import { getChoreTypeName } from '../../../i18n/balanceText';
import { createChoreType, updateChoreType } from '../../../services/choreService';

const NEW_TYPE_VALUES = { name: '', defaultMin: 15, icon: DEFAULT_CHORE_ICON };

const normalizeName = (name) => name.normalize('NFKC').trim().toLowerCase();

function toFormValues(choreType) {
  const { defaultMin, icon } = choreType;
  return { name: getChoreTypeName(choreType), defaultMin, icon };
}

export default function ChoreTypeSheet({ route }) {
  const { t } = useTranslation();
  const choreTypes = useChoreTypes();
  // Edits are computed against the version that the form opened with.
  const [choreType] = useState(choreTypes.find(({ id }) => id === route.params?.choreTypeId));
  const defaultValues = choreType ? toFormValues(choreType) : NEW_TYPE_VALUES;
  const form = useForm({ defaultValues });
  const { control } = form;
  const icon = useWatch({ control, name: 'icon' });

  function validateName(name) {
    const duplicate = choreTypes.find(
      (other) =>
        other.id !== choreType?.id &&
        normalizeName(getChoreTypeName(other)) === normalizeName(name),
    );
    // Both parents can add the same name while offline, and that must not block other edits.
    if (!duplicate || name === defaultValues.name) {
      return true;
    }
    return t(duplicate.archived ? 'chores.duplicateRemoved' : 'chores.duplicate');
  }

  function handleSubmit(values) {
    if (!choreType) {
      return createChoreType(values);
    }
    // A preset that keeps its name stays translated for the partner.
    const hasPresetName =
      choreType.presetKey && values.name === getChoreTypeName({ presetKey: choreType.presetKey });
    return updateChoreType(choreType, { ...values, name: hasPresetName ? '' : values.name });
  }

  return (
    <FormSheet
      form={form}
      icon={icon}
      tone={CHORE_ICON_TONES[icon]}
      title={t(choreType ? 'chores.editType' : 'chores.newType')}
      subtitle={t('chores.sharedType')}
      onSubmit={handleSubmit}
      onDelete={choreType && (() => updateChoreType(choreType, { archived: true }))}
      deletion={{
        title: t('chores.removeTitle', { name: defaultValues.name }),
        message: t('chores.removeMessage'),
        confirmLabel: t('chores.remove'),
      }}
    >
      <TextField
        control={control}
        name="name"
        label={t('chores.fields.name')}
        placeholder={t('chores.namePlaceholder')}
        maxLength={MAX_LENGTHS.name}
        validate={validateName}
        isRequired
      />
      <ChoreMinutesField
        control={control}
        name="defaultMin"
        label={t('chores.fields.defaultMin')}
      />
      <ChoreIconField control={control} name="icon" label={t('chores.fields.icon')} />
    </FormSheet>
  );
}
