import { parseSubject } from '../../functions/src/domain/subjects';
import { CARE_TYPES } from '../constants/careTypes';
import { CHORE_ICON_TONES, DEFAULT_CHORE_ICON } from '../constants/choreIcons';
import { toDateString } from '../utils/dates';
import { formatDate, formatNumber, formatRelativeDate, formatSpan } from './formatters';
import i18next from '.';

// An appearance is `{ title, icon, tone }`.

export const THANK_YOU_STYLE = { icon: 'heart', tone: 'breast' };
export const REWARD_STYLE = { icon: 'gift-outline', tone: 'primary' };
const HANDOVER_STYLE = { icon: 'swap-horizontal', tone: 'primary' };

/** Formats the magnitude of `value` with `format`, after its sign. */
export function formatSigned(value, format = formatNumber) {
  const sign = { 1: '+', 0: '±', '-1': '−' }[Math.sign(value)];
  return sign + format(Math.abs(value));
}

export function formatPoints(points) {
  const amount = points < 0 ? formatSigned(points) : formatNumber(points);
  return i18next.t('points.amount', { amount });
}

export function formatPointDelta(delta) {
  return formatSigned(delta, formatPoints);
}

/** A preset shows in the reader's language until a parent renames it. */
export function getChoreTypeName({ name, presetKey }) {
  return name || i18next.t(`chores.presets.${presetKey}`);
}

/** `choreType` is undefined while a log has arrived before its type. */
export function getChoreAppearance(choreType) {
  const icon = choreType?.icon in CHORE_ICON_TONES ? choreType.icon : DEFAULT_CHORE_ICON;
  const title = choreType ? getChoreTypeName(choreType) : i18next.t('chores.chore');
  return { title, icon, tone: CHORE_ICON_TONES[icon] };
}

function getCareAppearance(type, title = i18next.t(`care.types.${type}`)) {
  const { icon, tone } = CARE_TYPES[type];
  return { title, icon, tone };
}

const findChoreType = (choreTypes, choreTypeId) => choreTypes.find(({ id }) => id === choreTypeId);

/** `task` is an item of a balance summary's `tasks`. */
export function getTaskAppearance({ careTask, choreTypeId }, choreTypes) {
  if (!careTask) {
    return getChoreAppearance(findChoreType(choreTypes, choreTypeId));
  }
  const title = i18next.t([`balance.tasks.${careTask}`, `care.types.${careTask}`]);
  return getCareAppearance(careTask === 'feed' ? 'bottle' : careTask, title);
}

/** Returns the appearance of a care, chore or handover subject, and null for any other value. */
export function getSubjectAppearance(subject, choreTypes) {
  const { kind, key } = parseSubject(subject ?? '');
  if (kind === 'care' && Object.keys(CARE_TYPES).includes(key)) {
    return getCareAppearance(key);
  }
  if (kind === 'chore') {
    return getChoreAppearance(findChoreType(choreTypes, key));
  }
  return kind === 'handover' ? { ...HANDOVER_STYLE, title: i18next.t('handover.subject') } : null;
}

/** Names a period, as in "Today", "This week" or "May 2025". */
export function formatPeriodName({ unit, offset }, range, today) {
  if (unit === 'day') {
    return formatRelativeDate(toDateString(range.from), today);
  }
  if (offset >= -1) {
    return i18next.t(`balance.${offset === 0 ? 'current' : 'previous'}.${unit}`);
  }
  return unit === 'week'
    ? i18next.t('balance.weeksAgo', { weekCount: -offset })
    : formatDate(toDateString(range.from), 'month');
}

export function formatPeriodDates({ from, to }) {
  const [firstDate, lastDate] = [from, to - 1].map(toDateString);
  if (firstDate === lastDate) {
    return formatDate(firstDate, 'weekday');
  }
  return formatSpan(formatDate(firstDate, 'short'), formatDate(lastDate, 'short'));
}

/** Announces one or more thank-yous from `sender`, with the note of a single one. */
export function describeReceivedThankYous(thankYous, sender) {
  if (thankYous.length > 1) {
    return i18next.t('thanks.receivedSeveral', { sender, thankYouCount: thankYous.length });
  }
  const { note } = thankYous[0];
  return i18next.t(note ? 'thanks.receivedWithNote' : 'thanks.receivedFrom', { sender, note });
}
