import fc from 'fast-check';
import {
  BLOCK_GAP,
  FOOTER_HEIGHT,
  layOutPages,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from '../memoryBookLayout';

const LANDSCAPE = { width: 1600, height: 1200 };

const createChapter = (values) => ({
  hasCare: true,
  minutesByParent: { mio: 10 },
  isComplete: true,
  memories: [],
  thankYouCount: values?.thankYouNotes?.length ?? 0,
  thankYouNotes: [],
  ...values,
});

const layOut = (chapters) => layOutPages(chapters, (memory) => memory.photo);
const listTypes = (pages) => pages.map((blocks) => blocks.map(({ type }) => type));

const generateText = (maxLength) =>
  fc
    .tuple(fc.constantFrom('a', 'あ'), fc.integer({ min: 1, max: maxLength }))
    .map(([character, length]) => character.repeat(length));
const photoSide = fc.integer({ min: 200, max: 1600 });
const generatedChapters = fc.array(
  fc
    .record({
      memories: fc.array(
        fc.record({
          text: fc.oneof(generateText(60), generateText(1000)),
          photo: fc.option(fc.record({ width: photoSide, height: photoSide }), { freq: 2 }),
        }),
      ),
      thankYouNotes: fc.array(fc.record({ note: generateText(200) })),
    })
    .map(createChapter),
  { maxLength: 3 },
);

const assertForLayouts = (assertion) =>
  fc.assert(fc.property(generatedChapters, (chapters) => assertion(layOut(chapters), chapters)));

test('every memory and note is placed once, in order', () => {
  assertForLayouts((pages, chapters) => {
    const placed = pages.flat().flatMap((block) => block.memory ?? block.items ?? []);
    expect(placed).toEqual(chapters.flatMap((item) => [...item.memories, ...item.thankYouNotes]));
  });
});

test('no page is empty or higher than the paper', () => {
  assertForLayouts((pages) => {
    for (const blocks of pages) {
      const height = blocks.reduce((total, block) => total + block.height + BLOCK_GAP, -BLOCK_GAP);
      expect(height).toBeGreaterThan(0);
      expect(height).toBeLessThanOrEqual(PAGE_HEIGHT - FOOTER_HEIGHT);
    }
  });
});

test('a photo keeps its proportions within its block', () => {
  assertForLayouts((pages) => {
    for (const { photo, size, height } of pages.flat().filter((block) => block.photo)) {
      expect(size.height).toBeLessThan(height);
      expect(size.width).toBeLessThan(PAGE_WIDTH);
      expect(size.width / size.height).toBeCloseTo(photo.width / photo.height);
    }
  });
});

test('months without photos share a page', () => {
  expect(listTypes(layOut([createChapter(), createChapter()]))).toEqual([['summary', 'summary']]);
});

test('a month with a photo has a page of its own', () => {
  const photoChapter = createChapter({ memories: [{ text: 'Park', photo: LANDSCAPE }] });
  expect(listTypes(layOut([createChapter(), photoChapter, createChapter()]))).toEqual([
    ['summary'],
    ['summary', 'photo'],
    ['summary'],
  ]);
});

test('page breaks give each page a photo where they can', () => {
  const memories = [null, LANDSCAPE, LANDSCAPE].map((photo) => ({ text: 'Park', photo }));
  expect(listTypes(layOut([createChapter({ memories })]))).toEqual([
    ['summary', 'memories', 'photo'],
    ['photo'],
  ]);
});
