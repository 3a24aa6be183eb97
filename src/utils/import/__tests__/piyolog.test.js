import { buildPiyoLogText, readFixture } from '../../../../test/support/exportFiles';
import { HOUR_MS } from '../../../constants/time';
import { openExportFile } from '../openExportFile';
import { parseExportFile } from '../parseExportFile';

const IOS_TEXT = readFixture('piyolog-ios-monthly.txt');
const SUMMARY = ['', '母乳合計 左 0分 / 右 0分', 'うんち合計 0回', ''];

const toTokyoInstant = (localTime) => Date.parse(`2025-${localTime}:00+09:00`);
const parseLines = (...lines) => parseExportFile(buildPiyoLogText(lines));
const omitSkippedRows = ({ skippedRows: _skippedRows, ...records }) => records;
const listRows = (text, role) => [...openExportFile(text).rows].filter((row) => row.role === role);

describe('layouts', () => {
  test('a monthly export gives every record and reports the last sleep as unfinished', () => {
    const result = parseExportFile(IOS_TEXT);
    expect(result.careEvents.map(({ type }) => type).join(' ')).toBe(
      'sleep breast sleep diaper bottle note bottle play bath note note sleep bottle medicine',
    );
    expect(result).toMatchObject({
      growthEntries: [{ date: '2025-05-30', weightKg: 6.12, heightCm: 60.4, headCm: null }],
      illnessEntries: [{ tempC: 37.6, note: '接種の翌日' }, { symptoms: ['vomiting'] }],
      memories: [{ kind: 'achievement', date: '2025-05-31', text: '寝返り' }],
      skippedRows: [{ line: 45, text: '21:00   寝る', reason: 'unfinishedSleep' }],
    });
  });

  test('Android and iOS exports of one month give the same records', () => {
    expect(omitSkippedRows(parseExportFile(readFixture('piyolog-android-monthly.txt')))).toEqual(
      omitSkippedRows(parseExportFile(IOS_TEXT)),
    );
  });

  test('an English export is read with its 12-hour times and longest labels', () => {
    expect(parseExportFile(readFixture('piyolog-english-daily.txt'))).toMatchObject({
      careEvents: [
        { type: 'sleep', startAt: toTokyoInstant('05-31T21:00') },
        { type: 'breast', leftMin: 6, rightMin: 10, amountMl: 40 },
        { type: 'bottle', amountMl: 80, note: 'Expressed Breast Milk' },
        {
          type: 'food',
          startAt: toTokyoInstant('06-01T12:05'),
          foods: ['Rice porridge', 'Carrot'],
        },
        { type: 'play', endAt: toTokyoInstant('06-01T14:25') },
        { type: 'bath', note: '' },
        { type: 'bottle', amountMl: 150 },
        { type: 'diaper', diaper: 'dirty' },
        { type: 'note', note: 'A quiet Sunday.' },
      ],
      growthEntries: [{ headCm: 40.5 }],
      illnessEntries: [{ tempC: 36.9 }],
      skippedRows: [],
    });
  });

  test.each([
    ['ぴよログ-2025/6/1\nはな', null],
    ['【ぴよログ】2025/6/1(日)\nはな (3か月2日)', { months: 3, days: 2 }],
    ['【ぴよログ】2025/6/1(日)\nはな (1歳3か月2日)', { months: 15, days: 2 }],
    ['[PiyoLog]Sun, Jun 1, 2025\nはな (0m 0d old)', { months: 0, days: 0 }],
    ['[PiyoLog]June 2025\n----------\nSun, 1 Jun 2025\nはな (7 mo 12 d)', { months: 7, days: 12 }],
  ])('the heading %j gives the date, name and age', (heading, age) => {
    expect(listRows(`${heading}\n\n09:00   おしっこ `, 'child')).toMatchObject([
      { name: 'はな', date: '2025-06-01', age },
    ]);
  });

  test('collapsed spaces still separate the label, the value and the note', () => {
    expect(
      parseLines('09:00 ミルク 120ml 残した', '16:30着', '10:00 おしっこ').careEvents,
    ).toMatchObject([{ amountMl: 120, note: '残した\n16:30着' }, { diaper: 'wet' }]);
  });

  test.each(['\n', '\ufeff', ''])('exports joined by %j keep their own dates', (joint) => {
    const createDay = (date) => buildPiyoLogText(['09:00   お風呂', ...SUMMARY], date).trimEnd();
    const { careEvents } = parseExportFile(createDay('2025/6/1') + joint + createDay('2025/7/1'));
    expect(careEvents.map(({ startAt }) => startAt)).toEqual(
      ['06-01T09:00', '07-01T09:00'].map(toTokyoInstant),
    );
  });

  test('a repeated day adds no records and reports its rows as duplicates', () => {
    const result = parseExportFile(IOS_TEXT + readFixture('piyolog-android-monthly.txt'));
    expect(omitSkippedRows(result)).toEqual(omitSkippedRows(parseExportFile(IOS_TEXT)));
    expect(result.skippedRows.at(-1)).toMatchObject({ reason: 'duplicate' });
  });

  test('days of two children are refused', () => {
    expect(() => parseExportFile(IOS_TEXT + IOS_TEXT.replaceAll('はな', 'そら'))).toThrow(
      expect.objectContaining({ reason: 'multipleChildren' }),
    );
  });

  test('the rows of a day with an impossible date are reported, not given to the previous day', () => {
    const result = parseExportFile(IOS_TEXT.replace('2025/5/31', '2025/5/32'));
    expect(result.careEvents).toHaveLength(11);
    expect(result.skippedRows).toContainEqual({
      line: 40,
      text: '04:40   ミルク 160ml   ',
      reason: 'invalidDate',
    });
  });

  test('events above the first title are reported', () => {
    const { skippedRows } = parseExportFile(`My export\n08:00   お風呂\n${buildPiyoLogText([])}`);
    expect(skippedRows).toMatchObject([{ line: 2, reason: 'invalidDate' }]);
  });
});

describe('events', () => {
  test.each([
    ['母乳 左 8分', { side: 'l', leftMin: 8, rightMin: null }],
    ['母乳 右8分', { side: 'r', leftMin: null, rightMin: 8 }],
    ['母乳 左 8分 / 右 6分', { side: 'both', leftMin: 8, rightMin: 6 }],
    ['母乳 左 8分 → 右 6分', { side: 'r', leftMin: 8, rightMin: 6 }],
    ['母乳 左8分 ▶ 右6分', { side: 'r' }],
    ['Breastfeeding L 8m ← R 6m', { side: 'l' }],
    ['母乳 左 8分 → 右 0分', { side: 'l', rightMin: null }],
    ['母乳 左 → 右', { side: 'both', leftMin: null, rightMin: null }],
    [
      '母乳 左8分 ◀ 右6分 (50ml)  眠そう',
      { side: 'l', leftMin: 8, rightMin: 6, amountMl: 50, note: '眠そう' },
    ],
    ['母乳   左から飲まない', { type: 'breast', side: null, note: '左から飲まない' }],
    ['母乳   左 が痛い', { side: null, note: '左 が痛い' }],
    ['ミルク   20ml残した', { amountMl: null, note: '20ml残した' }],
    ['さんぽ  (10分) くらい', { endAt: null, note: 'さんぽ\n(10分) くらい' }],
    ['うんち   (ふつう) かも', { note: '(ふつう) かも' }],
    ['メモ   (予定) 明日は健診', { type: 'note', note: '(予定) 明日は健診' }],
    ['離乳食   おかゆ\n明日は卵、小麦。', { foods: ['おかゆ'], note: 'おかゆ\n明日は卵、小麦。' }],
    ['ミルク   ', { type: 'bottle', amountMl: null }],
    ['ミルク　１２０ｍｌ', { type: 'bottle', amountMl: 120, note: '' }],
    ['Formula 4oz', { type: 'bottle', amountMl: 118 }],
    ['搾乳 50ml', { type: 'pumping', amountMl: 50 }],
    ['うんち (ふつう/ふつう/緑)', { diaper: 'dirty', note: '緑' }],
    ['うんち (緑)', { diaper: 'dirty', note: '緑' }],
    ['離乳食   10倍がゆ、にんじん', { type: 'food', foods: ['10倍がゆ', 'にんじん'], note: '' }],
    ['おやつ   バナナ、バナナ', { foods: ['バナナ'], note: 'おやつ\nバナナ、バナナ' }],
    [`ごはん   ${'あ'.repeat(61)}`, { foods: [], note: 'あ'.repeat(61) }],
    ['遊ぶ (10分)', { type: 'play', endAt: toTokyoInstant('06-01T09:10') }],
    ['のみもの 10ml', { type: 'note', note: 'のみもの 10ml' }],
    ['胸囲 41.0cm', { type: 'note', note: '胸囲 41.0cm' }],
    ['ミルク作り   2本', { type: 'note', note: 'ミルク作り 2本' }],
    ['メモ   <b>37.5</b> & =1+1', { type: 'note', note: '<b>37.5</b> & =1+1' }],
    [`くすり   ${'あ'.repeat(61)}`, { medicineName: '', note: 'あ'.repeat(61) }],
  ])('%s', (text, expected) => {
    expect(parseLines(`09:00   ${text}`).careEvents).toMatchObject([expected]);
  });

  test.each([
    ['せき', { symptoms: ['cough'], note: '' }],
    ['けが   おでこ', { symptoms: [], note: 'けが おでこ' }],
    ['病院', { symptoms: [], note: '病院' }],
    ['Body Temp 100.4°F', { tempC: 38 }],
  ])('%s is an illness entry', (text, expected) => {
    expect(parseLines(`09:00   ${text}`).illnessEntries).toMatchObject([expected]);
  });

  test.each([
    ['7235g', 7.235],
    ['7,235g', 7.235],
    ['7,235kg', 7.235],
    ['7lb 4oz', 3.289],
  ])('a weight of %s is %s kg', (text, weightKg) => {
    expect(parseLines(`09:00   体重 ${text}`).growthEntries).toMatchObject([{ weightKg }]);
  });

  test('a second weight on one day is its own entry', () => {
    const { growthEntries } = parseLines('09:00   体重 6.1kg', '18:00   体重 6.2kg');
    expect(growthEntries.map(({ weightKg }) => weightKg)).toEqual([6.1, 6.2]);
  });

  test("a measurement's note is kept as a note event", () => {
    expect(parseLines('09:00   体重 6.1kg   健診').careEvents).toMatchObject([
      { type: 'note', note: '体重 6.1kg   健診' },
    ]);
  });

  test('two equal feeds in one minute are both kept', () => {
    expect(parseLines('09:00   ミルク 60ml', '09:00   ミルク 60ml').careEvents).toHaveLength(2);
  });

  test('a vaccination is a note with a notice', () => {
    const text = buildPiyoLogText(['09:00   予防接種   BCG']);
    expect(parseExportFile(text).careEvents).toMatchObject([{ note: '予防接種 BCG' }]);
    expect(listRows(text, 'notice')).toMatchObject([{ notice: 'vaccine', value: '2025-06-01' }]);
  });

  test.each([
    ['09:00   予防接種 (予定)   BCG', { reason: 'scheduled' }],
    ['09:00   起きる ( ! )', { reason: 'unpairedWake' }],
    ['09:00   寝る ( ! )', { reason: 'unfinishedSleep' }],
    ['09:00   起きる (24時間1分)', { reason: 'durationTooLong' }],
    ['09:00      ラベルなし', { reason: 'emptyLabel' }],
    ['09:00   ', { reason: 'emptyLabel' }],
    ['25:00   お風呂', { reason: 'invalidDate' }],
    ['09:00   体重 6stone', { reason: 'invalidValue' }],
    ['09:00   ミルク 1200ml', { reason: 'outOfRange', field: 'amountMl' }],
    ['09:00   母乳 左 241分', { reason: 'outOfRange', field: 'leftMin' }],
    [`09:00   お風呂   ${'あ'.repeat(1001)}`, { reason: 'textTooLong', field: 'note' }],
  ])('%# is skipped with its line and reason', (text, problem) => {
    const { careEvents, skippedRows } = parseLines('08:00   おしっこ   ', text);
    expect(careEvents).toMatchObject([{ type: 'diaper', note: '' }]);
    expect(skippedRows).toEqual([{ line: 5, text: text.trim(), ...problem }]);
  });
});

describe('sleeps', () => {
  test('after two sleep lines the duration counts from the first, and both notes are kept', () => {
    expect(
      parseLines('09:00   寝る   抱っこ', '09:30   寝る   布団', '10:00   起きる (1時間0分)'),
    ).toMatchObject({
      careEvents: [{ startAt: toTokyoInstant('06-01T09:00'), note: '抱っこ\n布団' }],
      skippedRows: [],
    });
  });

  test('a sleep line at the minute of a wake line does not belong to that sleep', () => {
    const { skippedRows } = parseLines('10:00   起きる (50分)', '10:00   寝る');
    expect(skippedRows).toMatchObject([{ line: 5, reason: 'unfinishedSleep' }]);
  });

  test('a sleep across a daylight saving change keeps its printed duration', () => {
    setTimeZone('Europe/Berlin');
    const text = buildPiyoLogText(['06:00   起きる (10時間0分)'], '2025/10/26');
    const [{ startAt, endAt, utcOffsetMinutes }] = parseExportFile(text).careEvents;
    expect([endAt - startAt, utcOffsetMinutes]).toEqual([10 * HOUR_MS, 120]);
  });
});

describe('summary and diary', () => {
  test('everything after the summary is diary text', () => {
    const diary = '09:00   ミルク 100ml\n----------\nミルク合計 1回\n2025/6/3(火)';
    expect(parseLines(...SUMMARY, diary).careEvents).toMatchObject([{ type: 'note', note: diary }]);
  });

  test('a long diary becomes several notes that hold all of it', () => {
    const diary = `あ${'😀'.repeat(1200)}`;
    const notes = parseLines(...SUMMARY, diary).careEvents.map(({ note }) => note);
    expect(notes.map((note) => note.length)).toEqual([999, 1000, 402]);
    expect(notes.join('')).toBe(diary);
  });

  test('a formula total that differs from the feeds gives a notice', () => {
    const listNotices = (text) => listRows(text, 'notice').map(({ notice }) => notice);
    expect(listNotices(IOS_TEXT)).toEqual(['vaccine']);
    expect(listNotices(IOS_TEXT.replace('ミルク 160ml', 'ミルク 60ml'))).toContain('formulaTotal');
  });
});
