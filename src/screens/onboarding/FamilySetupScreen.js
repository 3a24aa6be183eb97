import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import IconCircle from '../../components/common/IconCircle';
import ListRow from '../../components/common/ListRow';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { signOut } from '../../services/authService';

const OPTIONS = [
  { key: 'create', routeName: 'CreateFamily', icon: 'home-heart', tone: 'primary' },
  { key: 'join', routeName: 'JoinFamily', icon: 'link-variant', tone: 'diaper' },
];

export default function FamilySetupScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <OnboardingLayout
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      footer={<Button variant="link" label={t('common.signOut')} onPress={signOut} />}
    >
      {OPTIONS.map(({ key, routeName, icon, tone }) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} tone={tone} size={56} />}
          title={t(`onboarding.${key}.title`)}
          detail={t(`onboarding.${key}.detail`)}
          hasChevron
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </OnboardingLayout>
  );
}
