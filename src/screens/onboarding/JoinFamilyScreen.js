import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFamilyCodeFormat, normalizeFamilyCode } from '../../../functions/src/domain/familyCode';
import { FAMILY_CODE_STYLE } from '../../components/family/FamilyCode';
import TextField from '../../components/forms/TextField';
import MembershipForm from '../../components/onboarding/MembershipForm';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { joinFamily } from '../../services/familyService';

export default function JoinFamilyScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '', code: '' } });
  const validateCode = (text) =>
    isFamilyCodeFormat(normalizeFamilyCode(text)) || t('onboarding.join.invalidCode');

  return (
    <OnboardingLayout
      title={t('onboarding.join.title')}
      subtitle={t('onboarding.join.subtitle')}
      hasBackButton
    >
      <MembershipForm form={form} submitLabel={t('onboarding.join.submit')} onSubmit={joinFamily}>
        <TextField
          control={form.control}
          name="code"
          label={t('family.code')}
          hint={t('onboarding.join.codeHint')}
          isRequired
          validate={validateCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={FAMILY_CODE_STYLE}
        />
      </MembershipForm>
    </OnboardingLayout>
  );
}
