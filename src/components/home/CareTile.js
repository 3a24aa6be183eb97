import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../constants/time';
import { useLatestCareEvent } from '../../hooks/useCareEvents';
import { useElapsed } from '../../hooks/useClock';
import { useLogCareEvent } from '../../hooks/useLogCareEvent';
import { formatElapsed, joinDetails, joinList } from '../../i18n/formatters';
import Tile from './Tile';

/** Logs `type` in one tap, and shows when it was last logged with its side, amount or kind. */
export default function CareTile({ childId, type, isWide }) {
  const { t } = useTranslation();
  const logCareEvent = useLogCareEvent();
  const latest = useLatestCareEvent(childId, type);
  const elapsedMinutes = useElapsed(latest?.startAt, MINUTE_MS);
  const detail = latest
    ? joinDetails([
        formatElapsed(elapsedMinutes),
        latest.side && t(`care.sides.${latest.side}`).toLowerCase(),
        latest.amountMl && t('format.millilitres', { amount: latest.amountMl }),
        latest.diaper && t(`care.diapers.${latest.diaper}`).toLowerCase(),
        joinList(latest.foods),
      ])
    : t('home.tapToLog');

  return (
    <Tile
      type={type}
      detail={detail}
      isWide={isWide}
      onPress={() => logCareEvent({ childId, type })}
    />
  );
}
