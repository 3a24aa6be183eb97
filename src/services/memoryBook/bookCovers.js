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

const translate = (key, values) => i18next.t(`memoryBook.${key}`, values);

function formatParentNames(members) {
  return members.map(({ displayName }) => displayName).join(translate('nameSeparator'));
}

export function renderFrontCover({ child, range, coverPhoto, members }) {
  const picture = coverPhoto
    ? renderPhoto(coverPhoto, fitPhoto(coverPhoto, COVER_PHOTO_MM.width, COVER_PHOTO_MM.height))
    : html`<div class="emblem">${renderSprout()}</div>`;

  return html`<section class="page cover" style="${getToneStyle('primary')}">
    <div class="border">
      <div>
        <div class="eyebrow">${translate('coverTitle')}</div>
        <h1 class="${child.name.length > MAX_LARGE_NAME_LENGTH && 'long-name'}">${child.name}</h1>
        <div class="period">${formatMonthRange(range)}</div>
      </div>
      ${picture}
      <div class="dedication">
        ${coverPhoto && renderSprout()}
        <div>${translate('born', { date: formatDate(child.birthDate, 'long') })}</div>
        <div>${translate('withLove', { names: formatParentNames(members) })}</div>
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
      { ...thanksAppearance, label: translate('thankYouLabel') },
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
export function renderClosingPage({ child, range, chapters, members, isHistoryComplete }) {
  const lines = Array.from({ length: LETTER_LINE_COUNT }, () => html`<div class="rule"></div>`);

  return html`<section class="page closing" style="${getToneStyle('primary')}">
    <div>
      <div class="eyebrow">${formatMonthRange(range)}</div>
      <h2>${translate('closingTitle')}</h2>
      <div class="tiles">${listTotalTiles(chapters).map(renderTile)}</div>
      ${!isHistoryComplete && html`<div class="notice">${translate('incompleteMonth')}</div>`}
    </div>
    <div class="letter">
      <p class="short">${translate('letterOpening', { name: child.name })}</p>
      ${lines}
      <p class="long signature">${translate('withLove', { names: formatParentNames(members) })}</p>
    </div>
    <div class="colophon">${renderSprout()}${i18next.t('common.appName')}</div>
  </section>`;
}
