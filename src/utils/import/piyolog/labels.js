import { foldWidth } from '../quantities';

/** The labels of each kind of event. Any other label is a custom one. */
const LABELS_BY_KIND = {
  breast: ['母乳', 'Breastfeeding'],
  formula: ['ミルク', 'Formula'],
  expressedMilk: ['搾母乳', 'Expressed Breast Milk'],
  pumping: ['搾乳', 'Pumping'],
  sleepStart: ['寝る', 'Sleep'],
  wake: ['起きる', 'Wake-up', 'Wake up'],
  pee: ['おしっこ', 'Pee'],
  poop: ['うんち', 'Poop'],
  bath: ['お風呂', 'Bath', 'Baths'],
  meal: ['離乳食', 'ごはん', 'Meal'],
  snack: ['おやつ'],
  walk: ['さんぽ', 'Walk', 'Walks'],
  play: ['遊ぶ'],
  temperature: ['体温', 'Body Temp', 'Body Temp.'],
  weight: ['体重', 'Weight'],
  height: ['身長', 'Height'],
  head: ['頭囲', 'Head Size'],
  vaccine: ['予防接種', 'Vaccine'],
  medicine: ['くすり', 'Medicine'],
  milestone: ['できた'],
  vomiting: ['吐く'],
  cough: ['せき'],
  injury: ['けが'],
  hospital: ['病院'],
  memo: ['メモ', 'その他'],
};

const LONGEST_LABELS_FIRST = Object.entries(LABELS_BY_KIND)
  .flatMap(([kind, labels]) => labels.map((label) => ({ kind, label: label.toLowerCase() })))
  .sort((a, b) => b.label.length - a.label.length);

/** The longest label and one more character. */
const SEARCH_LENGTH = LONGEST_LABELS_FIRST[0].label.length + 1;

/** One space precedes a value, and two or more, or a line break, precede a note. */
const NOTE_GAP_PATTERN = /^(\s\s|\n)/;

/**
 * Splits an event's text into `{ kind, label, rest, isNoteOnly }`. `kind` is 'custom' for an unknown
 * label. `isNoteOnly` is true when the gap before `rest` shows that it starts with no value.
 */
export function splitLabel(body) {
  const start = foldWidth(body.slice(0, SEARCH_LENGTH)).toLowerCase();
  const known = LONGEST_LABELS_FIRST.find(
    ({ label }) => start.startsWith(label) && /^[\s(\d]?$/.test(start.charAt(label.length)),
  );
  const label = known ? body.slice(0, known.label.length) : body.split(/\s/, 1)[0];
  const rest = body.slice(label.length);
  const isNoteOnly = NOTE_GAP_PATTERN.test(rest);
  return { kind: known?.kind ?? 'custom', label, rest: rest.trim(), isNoteOnly };
}
