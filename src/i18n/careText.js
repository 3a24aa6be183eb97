import { MINUTE_MS } from '../constants/time';
import { isRunningSleep } from '../utils/careEvents';
import { CAUTION_GROUPS } from '../utils/foodCautions';
import { formatDuration, joinDetails, joinList } from './formatters';
import i18next from '.';

/** Returns the name of a caution group in the current language, or a free-text allergen as typed. */
export function getAllergenName(allergen) {
  return CAUTION_GROUPS.get(allergen)?.name[i18next.resolvedLanguage] ?? allergen;
}

export function getCareEventTitle(event) {
  const duration = event.endAt && formatDuration((event.endAt - event.startAt) / MINUTE_MS);
  return joinDetails([i18next.t(`care.types.${event.type}`), duration]);
}

/** Names a value of the `diaper` field, which a potty record words differently. */
export function getDiaperKindName(type, kind) {
  return i18next.t(type === 'potty' ? `care.pottyKinds.${kind}` : `care.diapers.${kind}`);
}

function describeSides({ side, leftMin, rightMin }) {
  const timedSides = joinDetails([
    leftMin && i18next.t('care.leftDuration', { duration: formatDuration(leftMin) }),
    rightMin && i18next.t('care.rightDuration', { duration: formatDuration(rightMin) }),
  ]);
  return timedSides || (side && i18next.t(`care.sides.${side}`));
}

/** Returns the event's recorded values as one line, without its note. */
export function describeCareEvent(event) {
  const { amountMl, diaper, difficulty, settleMin, wakingCount } = event;
  return joinDetails([
    isRunningSleep(event) && i18next.t('care.asleep'),
    describeSides(event),
    amountMl && i18next.t('format.millilitres', { amount: amountMl }),
    diaper && getDiaperKindName(event.type, diaper),
    joinList(event.foods),
    event.medicineName,
    event.medicineAmount,
    difficulty && i18next.t(`care.settled.${difficulty}`),
    settleMin !== null &&
      i18next.t(difficulty ? 'care.settleDuration' : 'care.settledIn', {
        duration: formatDuration(settleMin),
      }),
    wakingCount && i18next.t('care.wakings', { count: wakingCount }),
  ]);
}

/** Formats the result of `getCareTotals` as one line. */
export function describeCareTotals({ counts, feedCount, bottleMl, sleepMinutes }) {
  const feeds = feedCount > 0 && i18next.t('care.totals.feeds', { count: feedCount });
  return joinDetails([
    bottleMl > 0 ? i18next.t('care.totals.feedsWithAmount', { feeds, amount: bottleMl }) : feeds,
    counts.food > 0 && i18next.t('care.totals.meals', { count: counts.food }),
    counts.diaper > 0 && i18next.t('care.totals.diapers', { count: counts.diaper }),
    sleepMinutes > 0 && i18next.t('care.totals.sleep', { duration: formatDuration(sleepMinutes) }),
  ]);
}
