// Lengths are in millimetres, and match bookStyle. Text heights are generous estimates: a
// block that turns out shorter leaves more white space, and none is ever clipped.

export const PAGE_WIDTH = 180;
export const PAGE_HEIGHT = 264;
export const FOOTER_HEIGHT = 10;
export const BLOCK_GAP = 7;
export const COLUMN_GAP = 7;
export const CARD_PADDING = 5;

export const TEXT_STYLES = {
  short: { fontSize: 5.2, lineHeight: 8 },
  long: { fontSize: 3.8, lineHeight: 6.4 },
};

const CONTENT_HEIGHT = PAGE_HEIGHT - FOOTER_HEIGHT;
const COLUMN_WIDTH = (PAGE_WIDTH - COLUMN_GAP) / 2;
const SUMMARY_HEIGHTS = { heading: 31, care: 35, parents: 17, notice: 9 };
const THANKS_HEADING_HEIGHT = 12;
/** The kind above a text and the date below it. */
const CAPTION_LINES_HEIGHT = 14;
const PHOTO_FRAME_HEIGHT = 8;
const MIN_PHOTO_HEIGHT = 66;
const MAX_PHOTO_HEIGHT = 170;
const SIDE_CAPTION_WIDTH = 58;
const MAX_SHORT_TEXT_EMS = 40;
const MAX_PAIRED_CARD_HEIGHT = 60;

const sumHeights = (blocks) => blocks.reduce((total, { height }) => total + height + BLOCK_GAP, 0);

function measureEms(text) {
  const wideCount = text.replace(/[\u0000-\u2e7f]/g, '').length;
  return wideCount + (text.length - wideCount) * 0.56;
}

/** Returns the key of TEXT_STYLES for a memory's text. */
export function getTextStyleName(text) {
  return measureEms(text) <= MAX_SHORT_TEXT_EMS ? 'short' : 'long';
}

function estimateCaptionHeight(text, width, styleName = getTextStyleName(text)) {
  const { fontSize, lineHeight } = TEXT_STYLES[styleName];
  const emsPerLine = Math.floor(width / fontSize) - 1;
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(measureEms(line) / emsPerLine)), 0);
  return CAPTION_LINES_HEIGHT + lineCount * lineHeight;
}

const estimateCardHeight = (text, width, styleName) =>
  estimateCaptionHeight(text, width - 2 * CARD_PADDING, styleName) + 2 * CARD_PADDING;

/** Returns rows of two neighbouring cards, or of one whose text is too long for a column. */
function createCardRows(type, items, estimateHeight) {
  const fitsColumn = (item) => item && estimateHeight(item, COLUMN_WIDTH) <= MAX_PAIRED_CARD_HEIGHT;
  const rows = [];
  for (let index = 0; index < items.length; index += rows.at(-1).items.length) {
    const isPair = fitsColumn(items[index]) && fitsColumn(items[index + 1]);
    const rowItems = items.slice(index, index + (isPair ? 2 : 1));
    const width = isPair ? COLUMN_WIDTH : PAGE_WIDTH;
    const height = Math.max(...rowItems.map((item) => estimateHeight(item, width)));
    rows.push({ type, items: rowItems, height });
  }
  return rows;
}

function createPhotoBlock(memory, photo) {
  const canBeBeside = estimateCaptionHeight(memory.text, SIDE_CAPTION_WIDTH) <= MIN_PHOTO_HEIGHT;
  const captionHeight = estimateCaptionHeight(memory.text, PAGE_WIDTH) + BLOCK_GAP;
  const height = MIN_PHOTO_HEIGHT + (canBeBeside ? 0 : captionHeight);
  return { type: 'photo', memory, photo, canBeBeside, captionHeight, height };
}

function listMemoryBlocks(memories, getPhoto) {
  const blocks = [];
  let textMemories = [];
  const addCardRows = () => {
    const estimateHeight = ({ text, photoUri }, width) =>
      estimateCardHeight(text, width) + (photoUri ? SUMMARY_HEIGHTS.notice : 0);
    blocks.push(...createCardRows('memories', textMemories, estimateHeight));
    textMemories = [];
  };
  for (const memory of memories) {
    if (getPhoto(memory)) {
      addCardRows();
      blocks.push(createPhotoBlock(memory, getPhoto(memory)));
    } else {
      textMemories.push(memory);
    }
  }
  addCardRows();
  return blocks;
}

/** The heading is part of the first row, so that a page never ends with it. */
function listThanksBlocks({ thankYouCount, thankYouNotes }) {
  const estimateHeight = ({ note }, width) =>
    estimateCardHeight(note, width, 'long') - CAPTION_LINES_HEIGHT / 2;
  const [firstRow = { type: 'thanks', items: [], height: 0 }, ...otherRows] = createCardRows(
    'thanks',
    thankYouNotes,
    estimateHeight,
  );
  const height = firstRow.height + THANKS_HEADING_HEIGHT;
  return thankYouCount > 0 ? [{ ...firstRow, hasHeading: true, height }, ...otherRows] : [];
}

function createSummaryBlock({ hasCare, minutesByParent, isComplete }) {
  const { heading, care, parents, notice } = SUMMARY_HEIGHTS;
  const hasWork = Object.keys(minutesByParent).length > 0;
  const height =
    heading + (hasCare ? care : 0) + (hasWork ? parents : 0) + (isComplete ? 0 : notice);
  return { type: 'summary', height };
}

const isPhotoBlock = ({ type }) => type === 'photo';

/** Every page costs more than any spare height, which costs least where photos can grow into it. */
function getPageCost(blocks) {
  const spareFraction = 1 - sumHeights(blocks) / CONTENT_HEIGHT;
  return 10 + spareFraction ** 2 * (blocks.some(isPhotoBlock) ? 1 : 4);
}

/** Chooses the page breaks with the lowest total cost, by dynamic programming over prefixes. */
function splitIntoPages(blocks) {
  const solutions = [{ cost: 0, pages: [] }];
  for (let end = 1; end <= blocks.length; end += 1) {
    for (let start = end - 1; start >= 0; start -= 1) {
      const page = blocks.slice(start, end);
      if (page.length > 1 && sumHeights(page) > CONTENT_HEIGHT) {
        break;
      }
      const cost = solutions[start].cost + getPageCost(page);
      if (cost < (solutions[end]?.cost ?? Infinity)) {
        solutions[end] = { cost, pages: [...solutions[start].pages, page] };
      }
    }
  }
  return solutions.at(-1).pages;
}

/** Returns the largest `{ width, height }` with the proportions of `photo`, which is not cropped. */
export function fitPhoto(photo, maxWidth, maxHeight) {
  const scale = Math.min(maxWidth / photo.width, maxHeight / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Puts the caption below the photo instead of beside it when that makes the photo larger. */
function sizePhotoBlock(block, height) {
  const fit = (maxWidth, maxHeight) =>
    fitPhoto(block.photo, maxWidth, Math.min(maxHeight - PHOTO_FRAME_HEIGHT, MAX_PHOTO_HEIGHT));
  const besideSize = fit(PAGE_WIDTH - SIDE_CAPTION_WIDTH - 2 * COLUMN_GAP, height);
  const stackedSize = fit(PAGE_WIDTH - 2 * COLUMN_GAP, height - block.captionHeight);
  const isStacked = !block.canBeBeside || stackedSize.width > besideSize.width;
  return { ...block, height, isStacked, size: isStacked ? stackedSize : besideSize };
}

function enlargePhotos(blocks) {
  const spareHeight = Math.max(0, CONTENT_HEIGHT - sumHeights(blocks));
  const extraHeight = spareHeight / blocks.filter(isPhotoBlock).length;
  return blocks.map((block) =>
    isPhotoBlock(block) ? sizePhotoBlock(block, block.height + extraHeight) : block,
  );
}

/**
 * Returns the pages of `chapters`, each a list of blocks with their `chapter`. A month starts a
 * page, but months without photos share one. `getPhoto(memory)` returns `{ width, height }` or null.
 */
export function layOutPages(chapters, getPhoto) {
  const pages = [];
  for (const chapter of chapters) {
    const blocks = [
      createSummaryBlock(chapter),
      ...listMemoryBlocks(chapter.memories, getPhoto),
      ...listThanksBlocks(chapter),
    ].map((block) => ({ ...block, chapter }));
    const sharedPage = [...(pages.at(-1) ?? []), ...blocks];
    if (!sharedPage.some(isPhotoBlock) && sumHeights(sharedPage) <= CONTENT_HEIGHT) {
      pages.splice(-1, 1, sharedPage);
    } else {
      pages.push(...splitIntoPages(blocks));
    }
  }
  return pages.map(enlargePhotos);
}
