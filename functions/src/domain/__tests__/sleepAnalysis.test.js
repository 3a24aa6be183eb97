import { TRANSLATIONS } from '../../../../src/i18n/translations';
import {
  buildNightSleeps,
  buildSleepPlan,
  IMPROVING_NIGHTS,
} from '../../../../test/support/sleepFactories';
import { summarizeNights } from '../sleepAnalysis';
import { ANALYSIS_LANGUAGES, formatSummaryText } from '../sleepAnalysisText';
import { listTrainingNights } from '../trainingNights';

const PLAN = buildSleepPlan({ startDate: '2025-06-01' });
const STEADY_NIGHT = { totalMin: 540, wakingCount: 0, settleMin: 20 };

function summarize(nights, now = Date.parse('2025-12-01')) {
  return summarizeNights(listTrainingNights(PLAN, buildNightSleeps(PLAN, nights), now));
}

/** Summarizes three steady nights followed by two with `changes`. */
function summarizeChange(changes) {
  return summarize([
    ...Array(3).fill(STEADY_NIGHT),
    ...Array(2).fill({ ...STEADY_NIGHT, ...changes }),
  ]);
}

describe('summarizeNights', () => {
  test('4 nights give null', () => {
    expect(summarize(IMPROVING_NIGHTS.slice(1))).toBeNull();
  });

  test('a fifth night in progress does not count', () => {
    expect(summarize(IMPROVING_NIGHTS, Date.parse('2025-06-06T05:55+09:00'))).toBeNull();
  });

  test.each([[5, 2], [6, 3], [14, 7], [30, 7]])('%i nights are compared in groups of %i', (nightCount, groupSize) => {
    expect(summarize(Array(nightCount).fill(STEADY_NIGHT))).toMatchObject({ nightCount, groupSize });
  }); // prettier-ignore

  test.each([
    [{}, 'unchanged'],
    [{ totalMin: 554 }, 'unchanged'],
    [{ totalMin: 555 }, 'improved'],
    [{ totalMin: 525 }, 'worsened'],
    [{ settleMin: 16 }, 'unchanged'],
    [{ settleMin: 15 }, 'improved'],
    [{ wakingCount: 1 }, 'worsened'],
    [{ totalMin: 600, settleMin: 40 }, 'mixed'],
  ])('the change %j is %s', (changes, verdict) => {
    expect(summarizeChange(changes).verdict).toBe(verdict);
  });

  test('a settle time that was not recorded is unknown, not zero', () => {
    expect(summarizeChange({ settleMin: null }).comparisons.at(-1)).toMatchObject({
      name: 'settleMin',
      trend: 'unknown',
    });
  });
});

describe('formatSummaryText', () => {
  test('reports the figures in English', () => {
    expect(formatSummaryText(summarize(IMPROVING_NIGHTS), 'en').split('\n').slice(0, -1)).toEqual([
      'Nights have improved',
      'Of 5 nights, this compares the average of the first 2 with the last 2.',
      'Total night sleep: Up by 1 h 30 min, from 8 h 10 min to 9 h 40 min.',
      'Longest stretch: Not recorded on enough nights to compare.',
      'Wakings: Down by 2.5, from 3.5 to 1.',
      'Time to settle: Down by 25 min, from 35 min to 10 min.',
    ]);
  });

  test('reports the figures in Japanese', () => {
    expect(formatSummaryText(summarizeChange({ totalMin: 480 }), 'ja')).toContain(
      'いちばん長く続けて寝た時間: 9時間から8時間に、1時間減りました。',
    );
  });

  test('says when nothing changed', () => {
    expect(formatSummaryText(summarizeChange({}), 'en')).toMatch(
      /^No clear change so far\n.*\nTotal night sleep: About the same: 9 h, then 9 h\./,
    );
  });

  test.each(Object.keys(TRANSLATIONS))("ends with the app's disclaimer in %s", (language) => {
    expect(ANALYSIS_LANGUAGES).toContain(language);
    expect(formatSummaryText(summarize(IMPROVING_NIGHTS), language).split('\n').at(-1)).toBe(
      TRANSLATIONS[language].common.disclaimer,
    );
  });
});
