import fc from 'fast-check';
import { sumValues } from '../apportion';
import { getTeamPower, getTeamPowerIndex, TEAM_POWER_MAXIMUMS } from '../teamPower';

const totalsArbitrary = fc.record({
  memberMinutes: fc.tuple(fc.nat(20_000), fc.nat(20_000)),
  thankYouCount: fc.nat(120),
  dayCount: fc.integer({ min: 1, max: 31 }),
});
const checkTotals = (assertion) => fc.assert(fc.property(totalsArbitrary, assertion));

test.each([
  [[0, 0], 0, 1, 0],
  [[0, 0], 3, 1, 15],
  [[300, 300], 3, 1, 100],
  [[900, 900], 10, 1, 100],
  [[600, 0], 0, 1, 60],
  [[280, 200], 2, 1, 79],
  [[60, 30], 0, 1, 26],
  [[1050, 1050], 7, 7, 60],
  [[5, 0], 0, 1, 1],
  // 10 + 24 5/6 + 1 2/3 is exactly 36.5.
  [[151, 149], 1, 3, 37],
])(
  '%j minutes and %i thank-yous in %i days give %i',
  (memberMinutes, thankYouCount, dayCount, index) => {
    expect(getTeamPowerIndex({ memberMinutes, thankYouCount, dayCount })).toBe(index);
  },
);

test("a former member's minutes count for care and not for sharing", () => {
  const totals = { memberMinutes: [0, 0], formerMemberMinutes: 300, thankYouCount: 0, dayCount: 1 };
  expect(getTeamPower(totals).parts).toEqual({ care: 30, sharing: 0, thanks: 0 });
});

test('the index is an integer from 0 to 100', () => {
  checkTotals((totals) => {
    const index = getTeamPowerIndex(totals);
    expect(Number.isInteger(index) && index >= 0 && index <= 100).toBe(true);
  });
});

test('the index is symmetric in the two parents', () => {
  checkTotals((totals) => {
    const memberMinutes = [...totals.memberMinutes].reverse();
    expect(getTeamPower({ ...totals, memberMinutes })).toEqual(getTeamPower(totals));
  });
});

test('the index is the rounded value of the formula in terms of shares', () => {
  checkTotals((totals) => {
    const { memberMinutes, thankYouCount, dayCount } = totals;
    const totalMinutes = sumValues(memberMinutes);
    fc.pre(totalMinutes > 0);
    const exactIndex =
      60 * Math.min(1, totalMinutes / dayCount / 600) +
      25 * (1 - Math.abs(memberMinutes[0] / totalMinutes - 0.5) * 2) +
      15 * Math.min(1, thankYouCount / dayCount / 3);
    expect(Math.abs(getTeamPowerIndex(totals) - exactIndex)).toBeLessThanOrEqual(0.5 + 1e-9);
  });
});

test('the parts add up to the index and stay within their maximums', () => {
  checkTotals((totals) => {
    const { index, parts } = getTeamPower(totals);
    expect(sumValues(Object.values(parts))).toBe(index);
    for (const [key, maximum] of Object.entries(TEAM_POWER_MAXIMUMS)) {
      expect(parts[key]).toBeLessThanOrEqual(maximum);
    }
  });
});
