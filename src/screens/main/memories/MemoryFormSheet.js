import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import FormSheet from '../../../components/forms/FormSheet';
import TextField from '../../../components/forms/TextField';
import FirstSuggestions from '../../../components/memories/FirstSuggestions';
import PhotoField from '../../../components/memories/PhotoField';
import { MEMORY_KINDS } from '../../../constants/memories';
import { useToday } from '../../../hooks/useClock';
import { useRecord } from '../../../hooks/useRecords';
import { formatAgeOnDate } from '../../../i18n/memoryText';
import { createMemory, deleteMemory, updateMemory } from '../../../services/memoryService';
import { showToast } from '../../../services/toastService';
import { getPhotoId } from '../../../utils/memories';

function toFormValues({ kind, date, text, photoUri }) {
  return { kind, date, text, photo: photoUri ? { id: getPhotoId({ photoUri }) } : null };
}

/** Edits the memory `memoryId`, or adds one for `childId` that starts with an optional `text`. */
export default function MemoryFormSheet({ route }) {
  const { childId, memoryId, text: initialText = '' } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const child = useRecord('children', childId);
  // Edits are computed against the version that the form opened with.
  const [memory] = useState(useRecord('memories', memoryId));
  const [activePhotoSource, setActivePhotoSource] = useState(null);
  const form = useForm({
    defaultValues: toFormValues(memory ?? { kind: 'first', date: today, text: initialText }),
  });
  const { control } = form;
  const [kind, date, text] = useWatch({ control, name: ['kind', 'date', 'text'] });

  async function handleSubmit(values) {
    await (memory ? updateMemory(memory, values) : createMemory({ ...values, childId }));
    showToast({ message: t('memories.saved') });
  }

  function applySuggestion(suggestion) {
    form.setValue('text', suggestion, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      {...MEMORY_KINDS[kind]}
      form={form}
      title={t(memory ? 'memories.edit' : 'memories.add')}
      subtitle={child.name}
      isSubmitDisabled={activePhotoSource !== null}
      onSubmit={handleSubmit}
      onDelete={memory && (() => deleteMemory(memory))}
      deletion={{ title: t('memories.deleteTitle') }}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('memories.kind')}
        options={Object.entries(MEMORY_KINDS).map(([value, { tone }]) => ({
          tone,
          value,
          label: t(`memories.kinds.${value}`),
        }))}
        isRequired
      />
      <TextField
        control={control}
        name="text"
        label={t('memories.text')}
        placeholder={t(`memories.placeholders.${kind}`)}
        maxLength={MAX_LENGTHS.memoryText}
        isRequired
        multiline
      >
        {kind === 'first' && text === '' && (
          <FirstSuggestions child={child} onSelect={applySuggestion} />
        )}
      </TextField>
      <DateField
        control={control}
        name="date"
        label={t('memories.date')}
        hint={formatAgeOnDate(child.birthDate, date)}
      />
      <PhotoField
        control={control}
        name="photo"
        activeSource={activePhotoSource}
        onActiveSourceChange={setActivePhotoSource}
      />
    </FormSheet>
  );
}
