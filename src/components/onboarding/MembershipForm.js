import { getErrorMessage } from '../../services/errorService';
import Banner from '../common/Banner';
import Button from '../common/Button';
import DisplayNameField from '../family/DisplayNameField';

/** The display name, `children` and the submit button of the Create and Join screens. */
export default function MembershipForm({ form, submitLabel, onSubmit, children }) {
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
      <DisplayNameField control={form.control} />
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
