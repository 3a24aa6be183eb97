import { useMemo } from 'react';
import { countBegunDays } from '../utils/balancePeriods';
import { summarizeBalance } from '../utils/balanceSummary';
import { useFamily } from './useFamily';
import { useRecordRange } from './useRecords';

/** Returns `{ summary, isLoaded, isComplete }` for `range`, across all children. */
export function useBalanceSummary(range, now) {
  const family = useFamily();
  const results = [
    useRecordRange('careEvents', range),
    useRecordRange('choreLogs', range),
    useRecordRange('thankYous', range),
  ];
  const [careEvents, choreLogs, thankYous] = results.map(({ records }) => records);
  const dayCount = countBegunDays(range, { createdAt: family.createdAt, now });
  const thankYouCount = thankYous.length;
  const summary = useMemo(
    () => summarizeBalance({ careEvents, choreLogs, thankYouCount, dayCount, family }),
    [careEvents, choreLogs, thankYouCount, dayCount, family],
  );

  return {
    summary,
    isLoaded: results.every(({ isLoaded }) => isLoaded),
    isComplete: results.every(({ isComplete }) => isComplete),
  };
}
