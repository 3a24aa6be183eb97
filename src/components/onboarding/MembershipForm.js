import { useTranslation } from 'react-i18next';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import { getErrorMessage } from '../../services/errorService';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TextField from '../forms/TextField';

/** The display name, `children` and the submit button of the Create and Join screens. */
export default function MembershipForm({ form, submitLabel, onSubmit, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('onboarding.displayName')}
        hint={t('onboarding.displayNameHint')}
        maxLength={MAX_LENGTHS.name}
        isRequired
        autoCapitalize="words"
        autoComplete="given-name"
      />
      {children}
      {errors.root && <Banner tone="danger" icon="alert-circle" title={errors.root.message} />}
      {/* After a success the button stays busy until the family opens. */}
      <Button
        label={submitLabel}
        isLoading={isSubmitting || isSubmitSuccessful}
        onPress={form.handleSubmit(submitValues)}
      />
    </>
  );
}
