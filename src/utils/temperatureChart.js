import { CARE_TYPES } from '../constants/careTypes';
import { HEALTH_ICONS, TEMPERATURE_METRIC } from '../constants/health';
import { addDaysToDate, countDaysBetween, getDateRange, toInstant } from './dates';
import { createChartFrame, createMarkers, toPathData } from './healthChartLayout';
import { groupIntoEpisodes, listTemperatures } from './illness';
import { isInRange } from './partitions';

const BASE_TEMPERATURES = [36, 40];
const HOUR_TICKS = ['00', '06', '12', '18'];
const MIN_TICK_WIDTH = 72;

function createHourAxis({ firstDate, formatHour }) {
  const instants = HOUR_TICKS.map((hour) => toInstant(`${firstDate}T${hour}:00`));
  return {
    xGridValues: instants,
    xTicks: instants.map((value) => ({ value, text: formatHour(value) })),
  };
}

/** Each day is a column with its label at noon, so an evening is not read as the next date. */
function createDayAxis({ firstDate, lastDate, width, formatDay }) {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
  const step = Math.ceil(dayCount / Math.max(1, Math.floor(width / MIN_TICK_WIDTH)));
  return {
    xGridValues: dates.map(toInstant),
    xTicks: dates
      .filter((_, index) => index % step === 0)
      .map((date) => ({ value: toInstant(`${date}T12:00`), text: formatDay(date) })),
  };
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
  const { xTicks, xGridValues } = (firstDate === lastDate ? createHourAxis : createDayAxis)(
    axisOptions,
  );

  const { toPoint, toAxisPoint, gridPath, axisLabels } = createChartFrame({
    width,
    height,
    xDomain: [range.from, range.to],
    xTicks,
    xGridValues: [...xGridValues, range.to],
    yValues: [...BASE_TEMPERATURES, ...temperatures.map(({ tempC }) => tempC)],
    yUnit: TEMPERATURE_METRIC.unit,
  });
  const toPoints = (samples) => samples.map(({ at, tempC }) => toPoint(at, tempC));
  const lineTone = HEALTH_ICONS.illness.tone;
  const medicineTone = CARE_TYPES.medicine.tone;

  const linePaths = groupIntoEpisodes(temperatures)
    .filter((samples) => samples.length > 1)
    .map((samples) => ({ d: toPathData(toPoints(samples)), stroke: lineTone, strokeWidth: 2 }));
  const medicineMarkers = shownItems
    .filter(({ medicineDose }) => medicineDose)
    .map(({ at }) => ({ ...toAxisPoint(at), radius: 3, fill: medicineTone, stroke: medicineTone }));

  return {
    width,
    height,
    paths: [gridPath, ...linePaths],
    markers: [...medicineMarkers, ...createMarkers(toPoints(temperatures), lineTone)],
    labels: axisLabels,
  };
}
