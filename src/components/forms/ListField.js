import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS, MAX_LIST_SIZE } from '../../../functions/src/domain/limits';
import { appendListItems } from '../../utils/textLists';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from './Field';
import Input from './Input';

/**
 * Free-text items as removable chips. The form's value is `{ items, draft }`, so that text which
 * was typed but not added is saved too: read it with `getListItems`.
 */
export default function ListField({
  control,
  name,
  label,
  placeholder,
  maxCount = MAX_LIST_SIZE,
  isFlagged = () => false,
  children,
}) {
  const { t } = useTranslation();

  function validateList(list) {
    const allItems = getListItems(list);
    if (allItems.length > maxCount) {
      return t('form.tooManyItems', { label, maxCount });
    }
    const hasLongItem = allItems.some((item) => item.length > MAX_LENGTHS.listItem);
    return !hasLongItem || t('form.itemTooLong', { label, maxLength: MAX_LENGTHS.listItem });
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateList } });
  const addDraft = () => onChange(createListValue(getListItems(value)));
  const removeItem = (item) =>
    onChange({ ...value, items: value.items.filter((other) => other !== item) });

  return (
    <Field label={label} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        placeholder={placeholder}
        value={value.draft}
        onChangeText={(draft) => onChange({ ...value, draft })}
        onSubmitEditing={addDraft}
        submitBehavior="submit"
        hasError={Boolean(error)}
        trailing={
          <Button
            variant="link"
            icon="plus"
            label={t('common.add')}
            isRepeatable
            onPress={addDraft}
          />
        }
      />
      <ChipRow>
        {value.items.map((item) => (
          <Chip
            key={item}
            label={item}
            aria-label={t('form.remove', { item })}
            icon={isFlagged(item) ? 'alert' : undefined}
            tone={isFlagged(item) ? 'danger' : 'primary'}
            trailingIcon="close"
            isSelected
            onPress={() => removeItem(item)}
          />
        ))}
      </ChipRow>
      {children}
    </Field>
  );
}

export function createListValue(items) {
  return { items, draft: '' };
}

export function getListItems({ items, draft }) {
  return appendListItems(items, draft);
}
