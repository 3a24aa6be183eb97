import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPoints } from '../i18n/balanceText';
import { requestConfirmation } from '../services/dialogService';
import { getErrorMessage } from '../services/errorService';
import { playLogFeedback } from '../services/hapticsService';
import { createRedemption, sendRedemption } from '../services/rewardService';
import { showToast } from '../services/toastService';

/** Returns `{ redeemReward, isRedeeming }` for a parent whose balance is `points`. */
export function useRedeemReward(reward, points) {
  const { t } = useTranslation();
  const [isRedeeming, setIsRedeeming] = useState(false);

  async function submitRedemption(redemption) {
    setIsRedeeming(true);
    try {
      await sendRedemption(redemption);
      playLogFeedback();
      showToast({ message: t('rewards.redeemed', { title: reward.title }) });
    } catch (error) {
      // Only the response may have been lost, so Retry sends the same redemptionId.
      const retryAction = { label: t('common.retry'), onPress: () => submitRedemption(redemption) };
      const actions = error.details?.reason ? [] : [retryAction];
      showToast({ kind: 'error', message: getErrorMessage(error), actions });
    } finally {
      setIsRedeeming(false);
    }
  }

  async function redeemReward() {
    if (points < reward.cost) {
      showToast({ kind: 'error', message: t('errors.notEnoughPoints') });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('rewards.confirmTitle', { title: reward.title }),
      message: t('rewards.confirmMessage', {
        cost: formatPoints(reward.cost),
        remainder: formatPoints(points - reward.cost),
      }),
      confirmLabel: t('rewards.redeem'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await submitRedemption(createRedemption(reward));
    }
  }

  return { redeemReward, isRedeeming };
}
