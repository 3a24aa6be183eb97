import { GROWTH_METRICS } from '../../constants/health';
import i18next from '../../i18n';
import { formatAge, formatDate } from '../../i18n/formatters';
import {
  describeGrowthChart,
  formatMetricValue,
  GROWTH_CHART_FORMATTERS,
} from '../../i18n/healthText';
import { getChartMonths, listMeasurements, sortGrowthEntries } from '../../utils/growth';
import { layOutGrowthChart } from '../../utils/growthChart';
import { html } from '../../utils/html';
import { PAGE_WIDTH, renderChart, renderNote, renderTable } from './reportParts';

const CHART_HEIGHT = 240;

function renderCharts(child, entries) {
  const charts = Object.keys(GROWTH_METRICS)
    .map((metric) => ({ metric, measurements: listMeasurements(entries, metric) }))
    .filter(({ measurements }) => measurements.length > 0)
    .map((chart) => ({
      ...chart,
      lastMonth: getChartMonths(child.birthDate, chart.measurements.at(-1).date),
    }));
  const size = { width: Math.floor(PAGE_WIDTH / charts.length), height: CHART_HEIGHT };

  const figures = charts.map((chart) => {
    const title = i18next.t(`health.growth.fields.${chart.metric}`);
    const layout = layOutGrowthChart({ child, ...chart, ...size, ...GROWTH_CHART_FORMATTERS });
    return html`<figure>
      <figcaption>${title}</figcaption>
      ${renderChart(layout, title)}
    </figure>`;
  });
  return html`<div class="charts">${figures}</div>
    ${renderNote(describeGrowthChart(child, charts))}`;
}

function renderEntries(child, entries) {
  const metrics = Object.entries(GROWTH_METRICS);
  const columns = [
    { title: i18next.t('health.date') },
    { title: i18next.t('health.report.age') },
    ...metrics.map(([metric]) => ({ title: i18next.t(`health.growth.fields.${metric}`) })),
  ];
  const rows = entries.map((entry) => [
    formatDate(entry.date),
    formatAge(child.birthDate, entry.date),
    ...metrics.map(([, format]) =>
      entry[format.field] === null ? '–' : formatMetricValue(entry[format.field], format),
    ),
  ]);
  return renderTable(columns, rows);
}

/** A doctor needs a recent weight, so a period without one also gets the last one before it. */
function renderPeriodEntries(child, entries, firstDate) {
  const periodEntries = entries.filter(({ date }) => date >= firstDate);
  const lastWeightEntry = entries.filter(({ weightKg }) => weightKg !== null).at(-1);
  if (lastWeightEntry && lastWeightEntry.date < firstDate) {
    return [
      renderEntries(child, [lastWeightEntry, ...periodEntries]),
      renderNote(
        i18next.t('health.report.earlierWeight', { date: formatDate(lastWeightEntry.date) }),
      ),
    ];
  }
  return periodEntries.length > 0
    ? renderEntries(child, periodEntries)
    : html`<p>${i18next.t('health.noRecords')}</p>`;
}

/** The charts include earlier measurements, since a curve needs them. */
export function renderGrowthPart({ child, growthEntries, firstDate, lastDate }) {
  const entries = sortGrowthEntries(growthEntries).filter(({ date }) => date <= lastDate);

  return html`<section>
    <div class="unbroken">
      <h2>${i18next.t('health.sections.growth')}</h2>
      ${entries.length > 0 && renderCharts(child, entries)}
    </div>
    ${renderPeriodEntries(child, entries, firstDate)}
  </section>`;
}
