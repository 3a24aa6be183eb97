import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../constants/time';
import { useLatestCareEvent } from '../../hooks/useCareEvents';
import { useElapsed } from '../../hooks/useClock';
import { useLogCareEvent } from '../../hooks/useLogCareEvent';
import { formatElapsed, joinDetails, joinList } from '../../i18n/formatters';
import Tile from './Tile';

function describeValue(t, { side, amountMl, diaper, foods }) {
  return joinDetails([
    side && t(`care.sides.${side}`).toLowerCase(),
    amountMl && t('format.millilitres', { amount: amountMl }),
    diaper && t(`care.diapers.${diaper}`).toLowerCase(),
    joinList(foods),
  ]);
}

/** Logs `type` in one tap, and shows when it was last logged with its side, amount or kind. */
export default function CareTile({ childId, type, isWide }) {
  const { t } = useTranslation();
  const logCareEvent = useLogCareEvent();
  const latest = useLatestCareEvent(childId, type);
  const elapsedMinutes = useElapsed(latest?.startAt, MINUTE_MS);

  return (
    <Tile
      type={type}
      details={
        latest ? [formatElapsed(elapsedMinutes), describeValue(t, latest)] : [t('home.tapToLog')]
      }
      isWide={isWide}
      onPress={() => logCareEvent({ childId, type })}
    />
  );
}
