import i18next from 'i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { formatDuration, formatNumber, joinDetails } from '../../i18n/formatters';
import { formatAgeInMonth, formatMonth } from '../../i18n/memoryText';
import { html } from '../../utils/html';
import { renderAvatar, renderTile } from './bookGraphics';

export const formatHours = (minutes) =>
  minutes < 600
    ? formatDuration(minutes)
    : i18next.t('format.hours', { hours: formatNumber(Math.round(minutes / 60)) });

/** The icon, tone and label of each care figure. */
export const getCareAppearance = (type) => ({
  icon: CARE_TYPES[type].icon,
  tone: CARE_TYPES[type].tone,
  label: i18next.t(`memoryBook.care.${type}`),
});

function renderMeasurement(label, measurement, unit) {
  if (!measurement) {
    return null;
  }
  const { value, change } = measurement;
  const formatQuantity = (amount) => i18next.t('format.quantity', { amount, unit });
  const sign = ['−', '±', '+'][Math.sign(change) + 1];
  return html`<div class="measurement">
    <div class="detail">${label}</div>
    <div class="value">${formatQuantity(value)}</div>
    <div class="change">${change !== null && formatQuantity(sign + Math.abs(change))}</div>
  </div>`;
}

function listCareTiles({ totals, dayCount }) {
  const { counts, feedCount, bottleMl, sleepMinutes } = totals;
  // Below one a day, as when a family logs only now and then, the total says more than an average.
  function createCountTile(type, count, breakdown) {
    const total = i18next.t('memoryBook.countInAll', { count });
    const amount = Number((count / dayCount).toFixed(1));
    const [value, detail] =
      count >= dayCount ? [i18next.t('memoryBook.countPerDay', { amount }), total] : [total];
    return count > 0 && { ...getCareAppearance(type), value, details: breakdown ?? [detail] };
  }
  const bottleVolume = i18next.t('format.millilitres', { amount: formatNumber(bottleMl) });

  return [
    createCountTile('bottle', feedCount, [
      counts.breast > 0 && i18next.t('memoryBook.breastfeeds', { count: counts.breast }),
      counts.bottle > 0 &&
        joinDetails([
          i18next.t('memoryBook.bottles', { count: counts.bottle }),
          bottleMl > 0 && bottleVolume,
        ]),
    ]),
    createCountTile('food', counts.food),
    sleepMinutes > 0 && {
      ...getCareAppearance('sleep'),
      value: formatDuration(sleepMinutes / dayCount),
      details: [
        i18next.t('memoryBook.dailyAverage'),
        i18next.t('memoryBook.durationInAll', { duration: formatHours(sleepMinutes) }),
      ],
    },
    createCountTile('diaper', counts.diaper),
  ].filter(Boolean);
}

/** Lists the parents in the order in which they joined, never by their minutes. */
function renderWorkload(minutesByParent, { members, getParent }) {
  const getMinutes = (uid) => minutesByParent[uid] ?? 0;
  const uids = [...new Set([...members.map(({ id }) => id), ...Object.keys(minutesByParent)])];
  const creditedUids = uids.filter((uid) => getMinutes(uid) > 0);
  if (creditedUids.length === 0) {
    return null;
  }
  const renderParent = (uid) =>
    html`<span class="parent">
      ${renderAvatar(getParent(uid))}<span class="name">${getParent(uid).name}</span>
      <b>${formatHours(getMinutes(uid))}</b>
    </span>`;
  const renderSegment = (uid) =>
    html`<span style="flex: ${getMinutes(uid)}; background: ${getParent(uid).color}"></span>`;

  return html`<div class="workload">
    <div class="parents">
      <span class="title">${i18next.t('memoryBook.workload')}</span
      >${creditedUids.map(renderParent)}
    </div>
    <div class="bar">${creditedUids.map(renderSegment)}</div>
  </div>`;
}

/** The opening of a month: its name, the child's age and growth, the care and who gave it. */
export function renderSummary({ chapter }, context) {
  const { month, weight, height, hasCare, minutesByParent, isComplete } = chapter;

  return html`<header>
      <div class="heading">
        <div class="eyebrow">
          ${formatAgeInMonth(context.child.birthDate, month, context.today)}
        </div>
        <h2>${formatMonth(month)}</h2>
      </div>
      ${renderMeasurement(i18next.t('memoryBook.weight'), weight, 'kg')}
      ${renderMeasurement(i18next.t('memoryBook.height'), height, 'cm')}
    </header>
    ${hasCare && html`<div class="tiles">${listCareTiles(chapter).map(renderTile)}</div>`}
    ${renderWorkload(minutesByParent, context)}
    ${!isComplete && html`<div class="notice">${i18next.t('memoryBook.incompleteMonth')}</div>`}`;
}
