import { CARE_TYPES } from '../constants/careTypes';
import { HEALTH_ICONS, TEMPERATURE_METRIC } from '../constants/health';
import { addDaysToDate, countDaysBetween, getDateRange, toInstant } from './dates';
import { createChartFrame, createMarkers, toPathData } from './healthChartLayout';
import { groupIntoEpisodes, listTemperatures } from './illness';
import { isInRange } from './partitions';

const BASE_TEMPERATURES = [36, 40];
const HOUR_TICKS = ['00', '06', '12', '18'];
const MIN_TICK_WIDTH = 72;

/** One day is labelled in hours, and a longer range at the start of its days. */
function listTimeTicks({ firstDate, lastDate, width, formatDay, formatHour }) {
  if (firstDate === lastDate) {
    return HOUR_TICKS.map((hour) => toInstant(`${firstDate}T${hour}:00`)).map((value) => ({
      value,
      text: formatHour(value),
    }));
  }
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const step = Math.ceil(dayCount / Math.max(1, Math.floor(width / MIN_TICK_WIDTH)));
  return Array.from({ length: Math.ceil(dayCount / step) }, (_, index) => {
    const date = addDaysToDate(firstDate, index * step);
    return { value: toInstant(date), text: formatDay(date) };
  });
}

/**
 * Returns the chart (see healthChartLayout) of the temperatures in `items` from `firstDate` to
 * `lastDate`, with medicine doses as dots on the time axis. The line breaks between episodes.
 * `formatDay(date)` and `formatHour(instant)` give the labels.
 */
export function layOutTemperatureChart({ items, height, ...axisOptions }) {
  const { firstDate, lastDate, width } = axisOptions;
  const range = getDateRange(firstDate, lastDate);
  const shownItems = items.filter(({ at }) => isInRange(at, range));
  const temperatures = listTemperatures(shownItems);
  const xTicks = listTimeTicks(axisOptions);

  const { toPoint, toAxisPoint, gridPath, axisLabels } = createChartFrame({
    width,
    height,
    xDomain: [range.from, range.to],
    xTicks,
    yValues: [...BASE_TEMPERATURES, ...temperatures.map(({ tempC }) => tempC)],
    yUnit: TEMPERATURE_METRIC.unit,
  });
  const toPoints = (samples) => samples.map(({ at, tempC }) => toPoint(at, tempC));
  const lineTone = HEALTH_ICONS.illness.tone;
  const medicineTone = CARE_TYPES.medicine.tone;

  const tickLines = xTicks.map(({ value }) => `${toPathData([toAxisPoint(value)])}v5`);
  const linePaths = groupIntoEpisodes(temperatures)
    .filter((samples) => samples.length > 1)
    .map((samples) => ({ d: toPathData(toPoints(samples)), stroke: lineTone, strokeWidth: 2 }));
  const medicineMarkers = shownItems
    .filter(({ medicineDose }) => medicineDose)
    .map(({ at }) => ({ ...toAxisPoint(at), radius: 3, fill: medicineTone, stroke: medicineTone }));

  return {
    width,
    height,
    paths: [gridPath, { d: tickLines.join(''), stroke: 'textMuted', strokeWidth: 1 }, ...linePaths],
    markers: [...medicineMarkers, ...createMarkers(toPoints(temperatures), lineTone)],
    labels: axisLabels,
  };
}
