import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { requestConfirmation } from '../../services/dialogService';
import { getErrorMessage } from '../../services/errorService';
import { selectUnsentCount } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { useSessionStore } from '../../stores/sessionStore';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import InfoRow from './InfoRow';
import SettingsLink from './SettingsLink';

/**
 * The screen before leaving or deleting. `consequences` are `{ key, icon, tone }`, with texts under
 * `account.consequences`. `onConfirm` runs after `dialog`, and resolves to false if it is canceled.
 */
export default function DepartureLayout({ title, consequences, partnerName, dialog, onConfirm }) {
  const { t } = useTranslation();
  const { familyId, isNetworkConnected } = useSessionStore();
  const unsentCount = useFamilyDataStore(selectUnsentCount);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const unsentWarning = unsentCount > 0 && t('account.unsentLost', { count: unsentCount });

  async function handlePress() {
    const message = [unsentWarning, dialog.message].filter(Boolean).join('\n\n');
    if (!(await requestConfirmation({ ...dialog, message }))) {
      return;
    }
    setError(null);
    setIsBusy(true);
    try {
      // After a success the button stays busy until the session replaces this screen.
      setIsBusy((await onConfirm()) !== false);
    } catch (requestError) {
      setError(requestError);
      setIsBusy(false);
    }
  }

  return (
    <Screen header={<ScreenHeader title={title} hasBackButton />}>
      {consequences.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`account.consequences.${key}.title`, { partnerName })}
          text={t(`account.consequences.${key}.text`, { partnerName })}
        />
      ))}
      {Boolean(familyId) && (
        <SettingsLink
          routeName="Export"
          icon="tray-arrow-up"
          title={t('account.exportFirst')}
          detail={t('account.exportFirstDetail')}
        />
      )}
      <View style={styles.actions}>
        {unsentWarning && (
          <Banner tone="warning" icon="clock-alert-outline" message={unsentWarning} />
        )}
        {!isNetworkConnected && (
          <Banner tone="warning" icon="cloud-off-outline" message={t('errors.network')} />
        )}
        {error && <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error)} />}
        <Button
          variant="danger"
          label={title}
          isLoading={isBusy}
          disabled={!isNetworkConnected}
          onPress={handlePress}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
