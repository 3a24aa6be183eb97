import { roundToTotal, sumValues } from './apportion';

export const TEAM_POWER_MAXIMUMS = { care: 60, sharing: 25, thanks: 15 };
export const DAILY_TARGETS = { minutes: 600, thankYouCount: 3 };

/** Scores in thirds can add up to just under an exact .5 in floating point, which must round up. */
const ROUNDING_EPSILON = 1e-9;

function scaleToTarget(maximum, value, target) {
  return target > 0 ? (maximum * Math.min(value, target)) / target : 0;
}

/**
 * Returns `{ index, parts }`, where the integers `parts.care`, `sharing` and `thanks` add up to
 * `index`. `memberMinutes` is `[a, b]`. `formerMemberMinutes` count for care and not for sharing.
 */
export function getTeamPower({ memberMinutes, thankYouCount, dayCount, formerMemberMinutes = 0 }) {
  const [first = 0, second = 0] = memberMinutes;
  const { care, sharing, thanks } = TEAM_POWER_MAXIMUMS;
  const scores = [
    scaleToTarget(care, first + second + formerMemberMinutes, DAILY_TARGETS.minutes * dayCount),
    // This equals 1 − |share − 0.5| × 2, and is symmetric in floating point too.
    scaleToTarget(sharing, 2 * Math.min(first, second), first + second),
    scaleToTarget(thanks, thankYouCount, DAILY_TARGETS.thankYouCount * dayCount),
  ];
  const index = Math.round(sumValues(scores) + ROUNDING_EPSILON);
  const rounded = roundToTotal(scores, index);
  return { index, parts: { care: rounded[0], sharing: rounded[1], thanks: rounded[2] } };
}

/** Returns the index of `getTeamPower`, an integer from 0 to 100. */
export function getTeamPowerIndex(totals) {
  return getTeamPower(totals).index;
}
