import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import ListRow from '../../components/common/ListRow';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { SPACING } from '../../constants/theme';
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
      footer={
        <View style={styles.links}>
          <Button variant="link" label={t('common.signOut')} onPress={signOut} />
          <Button
            variant="link"
            color="textMuted"
            label={t('account.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      }
    >
      {OPTIONS.map(({ key, routeName, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`onboarding.${key}.title`)}
          detail={t(`onboarding.${key}.detail`)}
          hasChevron
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
