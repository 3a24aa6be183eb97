import i18next from '../../i18n';
import { formatDate, formatDateSpan, formatTime, joinDetails } from '../../i18n/formatters';
import {
  describeIllnessSummary,
  describeTemperatureChart,
  formatSymptoms,
  formatTemperature,
  TEMPERATURE_CHART_FORMATTERS,
} from '../../i18n/healthText';
import { getDateRange, toDateString } from '../../utils/dates';
import { html } from '../../utils/html';
import {
  getEpisodeDates,
  groupIntoEpisodes,
  listIllnessItems,
  summarizeIllness,
} from '../../utils/illness';
import { isInRange } from '../../utils/partitions';
import { layOutTemperatureChart } from '../../utils/temperatureChart';
import { PAGE_WIDTH, renderChart, renderNote, renderTable } from './reportParts';

const CHART_SIZE = { width: PAGE_WIDTH, height: 150 };

function describeMedicineDose({ medicineName, medicineAmount }) {
  return joinDetails([medicineName || i18next.t('care.types.medicine'), medicineAmount]);
}

function toCells({ at, entry, medicineDose }) {
  const date = formatDate(toDateString(at), 'short');
  return [
    i18next.t('format.dateTime', { date, time: formatTime(at) }),
    entry?.tempC && formatTemperature(entry.tempC),
    entry && formatSymptoms(entry.symptoms),
    medicineDose && describeMedicineDose(medicineDose),
    (entry ?? medicineDose).note,
  ];
}

function renderTemperatureChart(items, dates) {
  const options = { items, ...dates, ...CHART_SIZE, ...TEMPERATURE_CHART_FORMATTERS };
  const label = describeTemperatureChart(dates.firstDate, dates.lastDate);
  const hasMedicine = items.some(({ medicineDose }) => medicineDose);
  return [
    renderChart(layOutTemperatureChart(options), label),
    hasMedicine && renderNote(i18next.t('health.report.medicineLegend')),
  ];
}

function renderEpisode(items, heading) {
  const dates = getEpisodeDates(items);
  const summary = summarizeIllness(items);
  const columns = [
    { title: i18next.t('health.report.dateTime'), width: '17%' },
    { title: i18next.t('health.illness.temperature'), width: '13%' },
    { title: i18next.t('health.illness.symptoms'), width: '19%' },
    { title: i18next.t('care.types.medicine'), width: '25%' },
    { title: i18next.t('health.illness.note') },
  ];

  return html`<div class="unbroken">
      ${heading}
      <h3>
        ${formatDateSpan(dates.firstDate, dates.lastDate)}
        <small>${describeIllnessSummary(summary)}</small>
      </h3>
      ${summary.maxTempC !== null && renderTemperatureChart(items, dates)}
    </div>
    ${renderTable(columns, items.map(toCells))}`;
}

/** Each episode has its own chart, so a fever stays legible in a report of any length. */
export function renderIllnessPart({
  illnessEntries,
  medicineDoses,
  firstDate,
  lastDate,
  isComplete,
}) {
  const range = getDateRange(firstDate, lastDate);
  const items = listIllnessItems(illnessEntries, medicineDoses);
  const episodes = groupIntoEpisodes(items.filter(({ at }) => isInRange(at, range)));
  const heading = html`<h2>${i18next.t('health.report.illness')}</h2>
    ${!isComplete && html`<p class="warning">${i18next.t('health.report.historyGap')}</p>`}`;

  return html`<section>
    ${
      episodes.length === 0 &&
      html`<div class="unbroken">
        ${heading}
        <p>${i18next.t('health.noRecords')}</p>
      </div>`
    }
    ${episodes.map((episode, index) => renderEpisode(episode, index === 0 && heading))}
  </section>`;
}
