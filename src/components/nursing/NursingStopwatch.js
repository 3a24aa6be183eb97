import { SECOND_MS } from '../../constants/time';
import { useClock } from '../../hooks/useClock';
import { formatStopwatch } from '../../i18n/formatters';
import { getElapsedMs, TIMED_SIDES } from '../../utils/nursingTimer';
import AppText from '../common/AppText';

/** The total time of `sides`. It is the only component that renders every second. */
export default function NursingStopwatch({ timer, sides = TIMED_SIDES, ...textProps }) {
  const elapsedSeconds = useClock((now) =>
    sides.reduce(
      (total, side) => total + Math.floor(getElapsedMs(timer, side, now) / SECOND_MS),
      0,
    ),
  );

  return (
    <AppText size="heading" weight="bold" isTabular {...textProps}>
      {formatStopwatch(elapsedSeconds)}
    </AppText>
  );
}
