import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChoreTypes } from '../../hooks/useChoreTypes';
import { useMembers, useParentLookup } from '../../hooks/useFamily';
import { getChoreAppearance, getChoreTypeName } from '../../i18n/balanceText';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import FormSheet from '../forms/FormSheet';
import ChoreMinutesField from './ChoreMinutesField';

/** The form for the values of `log`. A saved log, which has an `id`, can also change its type. */
export default function ChoreLogForm({ log, children, ...sheetProps }) {
  const { t } = useTranslation();
  const { members } = useMembers();
  const getParent = useParentLookup();
  const choreTypes = useChoreTypes();
  const { choreTypeId, assigneeId, minutes, at } = log;
  const form = useForm({ defaultValues: { choreTypeId, assigneeId, minutes, at } });
  const { control } = form;
  const [selectedTypeId, selectedId] = useWatch({ control, name: ['choreTypeId', 'assigneeId'] });
  // A saved log keeps an assignee who has left and a type that was removed.
  const allowedIds = [...members.map(({ id }) => id), assigneeId];
  const assigneeIds = [...new Set([...allowedIds, selectedId])];
  const selectableTypes = choreTypes.filter(({ id, archived }) => !archived || id === choreTypeId);

  return (
    <FormSheet
      form={form}
      {...getChoreAppearance(choreTypes.find(({ id }) => id === selectedTypeId))}
      {...sheetProps}
    >
      {children}
      {assigneeIds.length > 1 && (
        <ChoiceField
          control={control}
          name="assigneeId"
          label={t('chores.fields.assignee')}
          options={assigneeIds.map((uid) => ({ value: uid, label: getParent(uid).name }))}
          validate={(uid) => allowedIds.includes(uid) || t('chores.assigneeLeft')}
          isRequired
        />
      )}
      <ChoreMinutesField control={control} name="minutes" label={t('chores.fields.minutes')} />
      <DateTimeField control={control} name="at" label={t('chores.fields.at')} />
      {Boolean(log.id) && (
        <ChoiceField
          control={control}
          name="choreTypeId"
          label={t('chores.chore')}
          options={selectableTypes.map((type) => ({
            value: type.id,
            label: getChoreTypeName(type),
          }))}
          isRequired
        />
      )}
    </FormSheet>
  );
}
