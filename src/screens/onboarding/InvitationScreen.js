import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FamilyCode from '../../components/family/FamilyCode';
import LinkedAvatars from '../../components/family/LinkedAvatars';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { useMembers } from '../../hooks/useFamily';

/** Shows the family ID until the partner joins, and then the linked parents. */
export default function InvitationScreen({ navigation }) {
  const { t } = useTranslation();
  const { me, partner } = useMembers();
  const stage = partner ? 'linked' : 'invite';
  const names = { name: me?.displayName, partnerName: partner?.displayName };

  return (
    <OnboardingLayout
      hero={<LinkedAvatars size={72} color="onGradient" />}
      title={t(`family.${stage}.title`)}
      subtitle={t(`family.${stage}.subtitle`, names)}
      hasBackButton
    >
      {!partner && <FamilyCode />}
      <AppText color="textMuted" isCentered>
        {t(`family.${stage}.message`)}
      </AppText>
      <Button label={t('family.continue')} onPress={navigation.goBack} />
    </OnboardingLayout>
  );
}
