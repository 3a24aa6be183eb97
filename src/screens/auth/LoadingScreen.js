import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Gradient from '../../components/common/Gradient';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../hooks/useTheme';
import { requestSignOut, signOut } from '../../services/authService';
import { selectUnsentCount } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { useSessionStore } from '../../stores/sessionStore';

/** Continues the splash screen while the cache opens, and waits for a new phone's first download. */
export default function LoadingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, isNetworkConnected } = useSessionStore();
  const isServerUnreachable = useIsOffline();
  const hasUnsentRecords = useFamilyDataStore(selectUnsentCount) > 0;
  const isOffline = !isNetworkConnected || isServerUnreachable;

  return (
    <Gradient style={styles.screen}>
      <StatusBar style="light" />
      <BrandMark size={92} />
      {status !== 'starting' && (
        <>
          {!isOffline && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.onGradient} />
          )}
          <AppText size="title" color="onGradient" isCentered>
            {t(isOffline ? 'signIn.offline' : 'signIn.loadingFamily')}
          </AppText>
          <Button
            variant="link"
            color="onGradient"
            label={t('common.signOut')}
            onPress={hasUnsentRecords ? requestSignOut : signOut}
          />
        </>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxxl,
  },
});
