import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Disclaimer from '../../components/common/Disclaimer';
import IconCircle from '../../components/common/IconCircle';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { SPACING } from '../../constants/theme';
import { listSignInProviderIds, signIn } from '../../services/authService';
import { getErrorMessage } from '../../services/errorService';
import { showToast } from '../../services/toastService';

const BENEFITS = [
  { key: 'log', icon: 'gesture-tap', tone: 'primary' },
  { key: 'share', icon: 'scale-balance', tone: 'diaper' },
  { key: 'keep', icon: 'book-heart-outline', tone: 'breast' },
];

const PROVIDER_BUTTONS = {
  'apple.com': { name: 'apple', variant: 'apple' },
  'google.com': { name: 'google', variant: 'secondary' },
};

export default function SignInScreen() {
  const { t } = useTranslation();
  const [activeProviderId, setActiveProviderId] = useState(null);

  async function handleSignIn(providerId) {
    setActiveProviderId(providerId);
    try {
      await signIn(providerId);
    } catch (error) {
      showToast({
        kind: 'error',
        message: t('signIn.failed', { reason: getErrorMessage(error) }),
        actions: [{ label: t('common.retry'), onPress: () => handleSignIn(providerId) }],
      });
    }
    setActiveProviderId(null);
  }

  return (
    <OnboardingLayout
      hero={<BrandMark size={92} />}
      title={t('common.appName')}
      titleSize="display"
      subtitle={t('signIn.tagline')}
      footer={<Disclaimer />}
    >
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon, tone }) => (
          <View key={key} style={styles.benefit}>
            <IconCircle icon={icon} tone={tone} />
            <AppText weight="medium" style={styles.benefitText}>
              {t(`signIn.benefits.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      {listSignInProviderIds().map((providerId) => {
        const { name, variant } = PROVIDER_BUTTONS[providerId];
        return (
          <Button
            key={providerId}
            variant={variant}
            icon={name}
            label={t(`signIn.providers.${name}`)}
            isLoading={activeProviderId === providerId}
            disabled={activeProviderId !== null}
            onPress={() => handleSignIn(providerId)}
          />
        );
      })}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.md, marginBottom: SPACING.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
