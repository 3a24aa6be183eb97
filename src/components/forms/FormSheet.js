import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { requestConfirmation } from '../../services/dialogService';
import { getErrorMessage, logError } from '../../services/errorService';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import ErrorText from './ErrorText';

function trimTextValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );
}

/**
 * A sheet for a react-hook-form `form`. It passes trimmed values to `onSubmit` and then closes; if
 * `onSubmit` throws, it shows the error and keeps the input. `onDelete` adds a confirmed Delete
 * button, whose texts `deletion` (`{ title, message, confirmLabel }`) can replace. `disabledReason`
 * shows above the buttons while `isSubmitDisabled`.
 */
export default function FormSheet({
  form,
  onSubmit,
  submitLabel,
  isSubmitDisabled = false,
  disabledReason,
  onDelete,
  deletion,
  secondaryAction,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const closeScreen = useDiscardGuard(isDirty);
  const { root: submitError, ...fieldErrors } = errors;
  const errorMessage =
    Object.keys(fieldErrors).length > 0 ? t('form.checkFields') : submitError?.message;
  const footerMessage = (isSubmitDisabled && disabledReason) || errorMessage;
  const deleteLabel = deletion?.confirmLabel ?? t('common.delete');

  async function submitValues(values) {
    try {
      await onSubmit(trimTextValues(values));
      closeScreen();
    } catch (error) {
      logError(error);
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
      confirmLabel: deleteLabel,
      ...deletion,
    });
    if (isConfirmed) {
      closeScreen();
      onDelete();
    }
  }

  const footer = (
    <>
      {/* The key has a screen reader repeat the message after each attempt. */}
      {Boolean(footerMessage) && (
        <ErrorText
          key={submitCount}
          role={undefined}
          aria-live="polite"
          message={footerMessage}
          isCentered
        />
      )}
      <View style={styles.actions}>
        {onDelete && (
          <Button variant="danger" label={deleteLabel} onPress={handleDelete} style={styles.side} />
        )}
        {secondaryAction && <Button variant="secondary" style={styles.side} {...secondaryAction} />}
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          disabled={isSubmitDisabled}
          onPress={form.handleSubmit(submitValues)}
          style={styles.submit}
        />
      </View>
    </>
  );

  return <Sheet footer={footer} {...sheetProps} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  side: { minWidth: 104, maxWidth: '50%' },
  submit: { flex: 1 },
});
