import { useTranslation } from 'react-i18next';
import { getLogPoints } from '../../functions/src/domain/points';
import { formatPointDelta } from '../i18n/balanceText';
import { playLogFeedback } from '../services/hapticsService';
import { showToast } from '../services/toastService';

/** Returns a function that confirms a new care event or chore log, with the points that it earns. */
export function useLogToast() {
  const { t } = useTranslation();

  return function showLogToast({ log, message, onEdit, onUndo }) {
    const points = getLogPoints(log);
    playLogFeedback();
    showToast({
      message: points > 0 ? `${message} ${formatPointDelta(points)}` : message,
      actions: [
        { label: t('common.edit'), onPress: onEdit },
        { label: t('common.undo'), onPress: onUndo },
      ],
    });
  };
}
