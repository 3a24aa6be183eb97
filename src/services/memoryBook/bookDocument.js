import i18next from 'i18next';
import { PALETTES } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatters';
import { formatMonth } from '../../i18n/memoryText';
import { toDateString } from '../../utils/dates';
import { createFileName } from '../../utils/fileNames';
import { html } from '../../utils/html';
import { getPhotoId } from '../../utils/memories';
import { layOutPages } from '../../utils/memoryBookLayout';
import { createPdfDocument } from '../../utils/pdfDocument';
import { renderClosingPage, renderFrontCover } from './bookCovers';
import { renderMemoryCards, renderPhotoMemory, renderThanks } from './bookEntries';
import { getToneStyle, renderIconDefinitions } from './bookGraphics';
import { BOOK_STYLE } from './bookStyle';
import { renderSummary } from './bookSummary';

const RENDERERS_BY_BLOCK_TYPE = {
  summary: renderSummary,
  photo: renderPhotoMemory,
  memories: renderMemoryCards,
  thanks: renderThanks,
};

/** The heading tone of each month from January, following the seasons. */
const MONTH_TONES = [
  'sleep', 'medicine', 'breast', 'breast', 'play', 'diaper',
  'bath', 'bath', 'bottle', 'food', 'food', 'sleep',
]; // prettier-ignore

/** Paper is white, so a parent has their light color whatever the app's theme. */
function findParent(members, uid) {
  const member = members.find(({ id }) => id === uid);
  return member
    ? { name: member.displayName, color: member.colour, isFormer: false }
    : {
        name: i18next.t('common.formerMember'),
        color: PALETTES.light.formerMember,
        isFormer: true,
      };
}

function renderPage(blocks, pageNumber, context) {
  function renderBlock(block) {
    const tone = MONTH_TONES[Number(block.chapter.month.slice(5)) - 1];
    return html`<div class="block ${block.type}" style="${getToneStyle(tone)}">
      ${RENDERERS_BY_BLOCK_TYPE[block.type](block, context)}
    </div>`;
  }

  return html`<section class="page">
    <div class="blocks">${blocks.map(renderBlock)}</div>
    <footer>
      <span class="name">
        ${joinDetails([context.child.name, formatMonth(blocks[0].chapter.month)])}
      </span>
      <span>${pageNumber}</span>
    </footer>
  </section>`;
}

/** Returns the `{ html, fileName }` for `sharePdf` of the result of `readBookContent`. */
export function createBookDocument(content) {
  const { child, range, members, chapters, photosById, now } = content;
  const context = {
    child,
    members,
    today: toDateString(now),
    getParent: (uid) => findParent(members, uid),
  };
  const pages = layOutPages(chapters, (memory) => photosById.get(getPhotoId(memory)));
  const title = i18next.t('memoryBook.title');
  const months = new Set([range.firstMonth, range.lastMonth]);

  return {
    fileName: createFileName([child.name, title, ...months], 'pdf'),
    html: createPdfDocument({
      language: i18next.resolvedLanguage,
      title: joinDetails([child.name, title]),
      style: BOOK_STYLE,
      body: [
        renderIconDefinitions(),
        renderFrontCover(content),
        pages.map((blocks, index) => renderPage(blocks, index + 1, context)),
        renderClosingPage(content),
      ],
    }),
  };
}
