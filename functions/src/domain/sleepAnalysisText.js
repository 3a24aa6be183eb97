// The wording is here and not in the app's locale files, because the server returns it too.

const ENGLISH = {
  headlines: {
    improved: 'Nights have improved',
    worsened: 'Nights have become harder',
    mixed: 'Some things are better, some are harder',
    unchanged: 'No clear change so far',
  },
  labels: {
    totalMin: 'Total night sleep',
    longestMin: 'Longest stretch',
    wakingCount: 'Wakings',
    settleMin: 'Time to settle',
  },
  formatBasis: ({ nightCount, groupSize }) =>
    `Of ${nightCount} nights, this compares the average of the first ${groupSize} with the last ${groupSize}.`,
  formatDuration: (hours, minutes) =>
    [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ') || '0 min',
  formatCount: (count) => `${count}`,
  findings: {
    up: ({ before, after, change }) => `Up by ${change}, from ${before} to ${after}.`,
    down: ({ before, after, change }) => `Down by ${change}, from ${before} to ${after}.`,
    unchanged: ({ before, after }) => `About the same: ${before}, then ${after}.`,
    unknown: () => 'Not recorded on enough nights to compare.',
  },
  disclaimer:
    'Futaba gives no diagnosis or treatment. Ask a professional about any health concern.',
};

const JAPANESE = {
  headlines: {
    improved: '夜のねんねが良くなっています',
    worsened: '始めたころより大変になっています',
    mixed: '良くなった点と、大変になった点があります',
    unchanged: '今のところ大きな変化はありません',
  },
  labels: {
    totalMin: '夜の睡眠時間',
    longestMin: 'いちばん長く続けて寝た時間',
    wakingCount: '夜中に起きた回数',
    settleMin: '寝かしつけの時間',
  },
  formatBasis: ({ nightCount, groupSize }) =>
    `${nightCount}晩の記録のうち、最初の${groupSize}晩と最後の${groupSize}晩の平均を比べました。`,
  formatDuration: (hours, minutes) =>
    [hours && `${hours}時間`, minutes && `${minutes}分`].filter(Boolean).join('') || '0分',
  formatCount: (count) => `${count}回`,
  findings: {
    up: ({ before, after, change }) => `${before}から${after}に、${change}増えました。`,
    down: ({ before, after, change }) => `${before}から${after}に、${change}減りました。`,
    unchanged: ({ before, after }) => `ほぼ変わりません（${before}→${after}）。`,
    unknown: () => '記録が足りないため、比べられません。',
  },
  disclaimer:
    'ふたばは診断や治療を行いません。健康について気になることは、医師などの専門家にご相談ください。',
};

const WORDINGS = { en: ENGLISH, ja: JAPANESE };

export const ANALYSIS_LANGUAGES = Object.keys(WORDINGS);

function describeComparison({ name, trend, before, after, change }, wording) {
  const formatValue = (value) =>
    name === 'wakingCount'
      ? wording.formatCount(value)
      : wording.formatDuration(Math.floor(value / 60), value % 60);
  const changeDirection = change > 0 ? 'up' : 'down';
  const direction = trend === 'improved' || trend === 'worsened' ? changeDirection : trend;
  const text = wording.findings[direction]({
    before: formatValue(before),
    after: formatValue(after),
    change: formatValue(Math.abs(change)),
  });
  return { name, trend, direction, label: wording.labels[name], text };
}

/** Returns the result of `summarizeNights` as `{ headline, basis, findings, disclaimer }`. */
export function describeSummary(summary, language) {
  const wording = WORDINGS[language];
  return {
    headline: wording.headlines[summary.verdict],
    basis: wording.formatBasis(summary),
    findings: summary.comparisons.map((comparison) => describeComparison(comparison, wording)),
    disclaimer: wording.disclaimer,
  };
}

export function formatSummaryText(summary, language) {
  const { headline, basis, findings, disclaimer } = describeSummary(summary, language);
  const findingLines = findings.map(({ label, text }) => `${label}: ${text}`);
  return [headline, basis, ...findingLines, disclaimer].join('\n');
}
