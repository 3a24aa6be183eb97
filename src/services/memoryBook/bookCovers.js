import i18next from 'i18next';
import { formatDate, formatNumber } from '../../i18n/formatters';
import { formatMonthRange } from '../../i18n/memoryText';
import { html } from '../../utils/html';
import { fitPhoto } from '../../utils/memoryBookLayout';
import { sumCareTotals } from '../../utils/memoryBookSummary';
import { getToneStyle, renderPhoto, renderSprout, renderTile } from './bookGraphics';
import { formatHours, getCareAppearance } from './bookSummary';

const COVER_PHOTO_MM = { width: 136, height: 122 };
const MAX_LARGE_NAME_LENGTH = 7;
const LETTER_LINE_COUNT = 10;

/** Empty months are left out, so the printed period can be shorter than the chosen range. */
function formatPeriod(chapters) {
  return formatMonthRange({ firstMonth: chapters[0].month, lastMonth: chapters.at(-1).month });
}

function formatParentNames(members) {
  return members.map(({ displayName }) => displayName).join(i18next.t('memoryBook.nameSeparator'));
}

export function renderFrontCover({ child, chapters, coverPhoto, members }) {
  const picture = coverPhoto
    ? renderPhoto(coverPhoto, fitPhoto(coverPhoto, COVER_PHOTO_MM.width, COVER_PHOTO_MM.height))
    : html`<div class="emblem">${renderSprout()}</div>`;

  return html`<section class="page cover" style="${getToneStyle('primary')}">
    <div class="border">
      <div>
        <div class="eyebrow">${i18next.t('memoryBook.coverTitle')}</div>
        <h1 class="${child.name.length > MAX_LARGE_NAME_LENGTH && 'long-name'}">${child.name}</h1>
        <div class="period">${formatPeriod(chapters)}</div>
      </div>
      ${picture}
      <div class="dedication">
        ${coverPhoto && renderSprout()}
        <div>${i18next.t('memoryBook.born', { date: formatDate(child.birthDate, 'long') })}</div>
        <div>${i18next.t('memoryBook.withLove', { names: formatParentNames(members) })}</div>
      </div>
    </div>
  </section>`;
}

function listTotalTiles(chapters) {
  const totals = sumCareTotals(chapters.map((chapter) => chapter.totals));
  const sum = (getCount) => chapters.reduce((total, chapter) => total + getCount(chapter), 0);
  const memoryAppearance = { icon: 'star-four-points', tone: 'medicine' };
  const thanksAppearance = { icon: 'heart', tone: 'breast' };

  return [
    [getCareAppearance('bottle'), totals.feedCount],
    [getCareAppearance('food'), totals.mealCount],
    [getCareAppearance('sleep'), totals.sleepMinutes, formatHours],
    [getCareAppearance('diaper'), totals.diaperCount],
    [
      { ...memoryAppearance, label: i18next.t('memories.title') },
      sum(({ memories }) => memories.length),
    ],
    [
      { ...thanksAppearance, label: i18next.t('memoryBook.thankYouLabel') },
      sum(({ thankYouCount }) => thankYouCount),
    ],
  ]
    .filter(([, amount]) => amount > 0)
    .map(([appearance, amount, format = formatNumber]) => ({
      ...appearance,
      value: format(amount),
    }));
}

/** The totals of the whole book, and ruled lines for a letter by hand. */
export function renderClosingPage({ child, chapters, members, isHistoryComplete }) {
  const lines = Array.from({ length: LETTER_LINE_COUNT }, () => html`<div class="rule"></div>`);

  return html`<section class="page closing" style="${getToneStyle('primary')}">
    <div>
      <div class="eyebrow">${formatPeriod(chapters)}</div>
      <h2>${i18next.t('memoryBook.closingTitle')}</h2>
      <div class="tiles">${listTotalTiles(chapters).map(renderTile)}</div>
      ${!isHistoryComplete && html`<div class="notice">${i18next.t('memoryBook.incompleteMonth')}</div>`}
    </div>
    <div class="letter">
      <p class="short">${i18next.t('memoryBook.letterOpening', { name: child.name })}</p>
      ${lines}
      <p class="long signature">
        ${i18next.t('memoryBook.withLove', { names: formatParentNames(members) })}
      </p>
    </div>
    <div class="colophon">${renderSprout()}${i18next.t('common.appName')}</div>
  </section>`;
}
