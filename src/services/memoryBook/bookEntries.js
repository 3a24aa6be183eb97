import i18next from 'i18next';
import { MEMORY_KINDS } from '../../constants/memories';
import { formatDate, joinDetails } from '../../i18n/formatters';
import { formatAgeOnDate } from '../../i18n/memoryText';
import { toDateString } from '../../utils/dates';
import { html } from '../../utils/html';
import { getTextStyleName } from '../../utils/memoryBookLayout';
import { getToneStyle, renderAvatar, renderIcon, renderPhoto } from './bookGraphics';

function renderCaption({ kind, text, date, createdBy }, { child, getParent }) {
  const author = getParent(createdBy);
  const details = joinDetails([formatDate(date, 'short'), formatAgeOnDate(child.birthDate, date)]);
  return html`<div class="label">
      ${renderIcon(MEMORY_KINDS[kind].icon)}${i18next.t(`memories.kinds.${kind}`)}
    </div>
    <p class="${getTextStyleName(text)}">${text}</p>
    <div class="byline">${!author.isFormer && renderAvatar(author)}${details}</div>`;
}

const getKindStyle = ({ kind }) => getToneStyle(MEMORY_KINDS[kind].tone);

export function renderPhotoMemory({ memory, photo, size, isStacked }, context) {
  return html`<figure class="${isStacked ? 'stacked' : 'beside'}" style="${getKindStyle(memory)}">
    ${renderPhoto(photo, size)}
    <figcaption>${renderCaption(memory, context)}</figcaption>
  </figure>`;
}

/** Memories without a photo, and those whose photo is not on this phone. */
export function renderMemoryCards({ items }, context) {
  const missingPhotoNotice = html`<div class="notice">
    ${i18next.t('memoryBook.photoMissing')}
  </div>`;
  const isQuote = items.length === 1 && getTextStyleName(items[0].text) === 'short';
  const renderCard = (memory) =>
    html`<div class="card ${isQuote && 'quote'}" style="${getKindStyle(memory)}">
      ${renderCaption(memory, context)} ${memory.photoUri && missingPhotoNotice}
    </div>`;
  return html`<div class="cards">${items.map(renderCard)}</div>`;
}

export function renderThanks({ items, hasHeading, chapter }, { getParent }) {
  function renderNote({ note, fromId, toId, at }) {
    const [sender, recipient] = [fromId, toId].map(getParent);
    const names = i18next.t('memoryBook.fromTo', { from: sender.name, to: recipient.name });
    return html`<div class="card note">
      <p class="long">${note}</p>
      <div class="byline">
        ${renderAvatar(sender)}${joinDetails([names, formatDate(toDateString(at), 'short')])}
      </div>
    </div>`;
  }
  const heading = html`<h3>
    ${renderIcon('heart')}${i18next.t('memoryBook.thankYous', { count: chapter.thankYouCount })}
  </h3>`;

  return html`<div style="${getToneStyle('breast')}">
    ${hasHeading && heading}
    <div class="cards">${items.map(renderNote)}</div>
  </div>`;
}
