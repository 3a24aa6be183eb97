import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import LoadingState from '../../components/common/LoadingState';
import OnboardingLayout from '../../components/onboarding/OnboardingLayout';
import { useDeletionProgress } from '../../hooks/useDeletionProgress';
import { signOut } from '../../services/authService';
import { getErrorMessage } from '../../services/errorService';
import { useSessionStore } from '../../stores/sessionStore';

/** Shown on each of the user's phones for as long as the server has a deletion pending. */
export default function DeletionProgressScreen() {
  const { t } = useTranslation();
  const isAccount = useSessionStore((state) => state.status === 'deletingAccount');
  const { isOnline, deletedCount, error, retry } = useDeletionProgress();
  const progress =
    deletedCount > 0
      ? t('account.progress.deleted', { count: deletedCount })
      : t('account.progress.starting');

  return (
    <OnboardingLayout
      title={t(isAccount ? 'account.progress.accountTitle' : 'account.progress.familyTitle')}
      subtitle={t('account.progress.subtitle')}
      footer={<Button variant="link" label={t('common.signOut')} onPress={signOut} />}
    >
      {isOnline && !error && <LoadingState message={progress} />}
      {!isOnline && !error && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('account.progress.offline')} />
      )}
      {error && (
        <>
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('account.progress.interrupted')}
            message={getErrorMessage(error)}
          />
          <Button label={t('common.retry')} onPress={retry} />
        </>
      )}
    </OnboardingLayout>
  );
}
