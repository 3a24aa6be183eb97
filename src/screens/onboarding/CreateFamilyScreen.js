import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MembershipForm from '../../components/onboarding/MembershipForm';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { createFamily } from '../../services/familyService';

export default function CreateFamilyScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '' } });

  return (
    <OnboardingLayout
      title={t('onboarding.create.title')}
      subtitle={t('onboarding.create.subtitle')}
      hasBackButton
    >
      <MembershipForm
        form={form}
        submitLabel={t('onboarding.create.submit')}
        onSubmit={createFamily}
      />
    </OnboardingLayout>
  );
}
