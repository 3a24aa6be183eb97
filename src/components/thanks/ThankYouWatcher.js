import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentRange } from '../../hooks/useCareEvents';
import { useParentLookup, useUid } from '../../hooks/useFamily';
import { useOpenedAt } from '../../hooks/useOpenedAt';
import { useReceivedThankYous } from '../../hooks/useReceivedThankYous';
import { describeReceivedThankYous } from '../../i18n/balanceText';
import { setThankYouStatuses } from '../../services/thankYouService';
import { showToastWhenIdle } from '../../services/toastService';
import { selectLatestRecord } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** On a new phone, what arrived before the parent's latest care event was seen on another phone. */
function initializeStatuses(received, uid, range) {
  const isOwnEvent = ({ loggerId }) => loggerId === uid;
  const latest = selectLatestRecord(useFamilyDataStore.getState(), 'careEvents', range, isOwnEvent);
  setThankYouStatuses(
    received.filter(({ at }) => at < latest?.startAt),
    () => 'read',
  );
}

/** Announces each received thank-you once: when it arrives, or when the app next opens. */
export default function ThankYouWatcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  const range = useRecentRange();
  const getParent = useParentLookup();
  const isInForeground = useOpenedAt() !== null;
  const { received, statuses } = useReceivedThankYous();

  useEffect(() => {
    if (!statuses) {
      initializeStatuses(received, uid, range);
      return;
    }
    const arrivals = received.filter(({ id }) => !statuses[id]);
    if (arrivals.length === 0 || !isInForeground) {
      return;
    }
    setThankYouStatuses(received, ({ id }) => statuses[id] ?? 'announced');
    if (usePreferencesStore.getState().isThankYouAlertEnabled) {
      showToastWhenIdle({
        kind: 'info',
        message: describeReceivedThankYous(arrivals, getParent(arrivals[0].fromId).name),
        actions: [{ label: t('thanks.read'), onPress: () => navigation.navigate('ThankYous') }],
      });
    }
  });

  return null;
}
