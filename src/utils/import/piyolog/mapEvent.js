import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import { MINUTE_MS } from '../../../constants/time';
import {
  createCareRow,
  createGrowthRow,
  createIllnessRow,
  createMemoryRow,
  createNoticeRow,
  createSkipRow,
  joinLines,
  splitFoods,
} from '../rows';
import { readDuration, readMeasurement, readNursing, readStool } from './eventValues';

const SCHEDULED_PATTERN = /^[(（](予定|scheduled|planned)[)）]/i;

const joinWords = (...words) => words.filter(Boolean).join(' ');
const createCare = (type, { at }, values) => createCareRow({ type, startAt: at, ...values });

/** Applies `readValue`, but keeps a note such as "20ml残した" from being read as the value. */
function readOptionalValue({ rest, isNoteOnly }, readValue) {
  return isNoteOnly ? { ...readValue(''), note: rest } : readValue(rest);
}

function mapNote(event) {
  return createCare('note', event, { note: joinWords(event.label, event.rest) });
}

function mapVolume(type, event, details) {
  const { value, note } = readOptionalValue(event, (text) => readMeasurement(text, 'volume'));
  return createCare(type, event, { amountMl: value || null, note: joinLines(details, note) });
}

function mapWake({ at, rest }) {
  const { minutes, note } = readDuration(rest);
  return minutes === null
    ? createSkipRow('unpairedWake')
    : createCareRow({ type: 'sleep', startAt: at - minutes * MINUTE_MS, endAt: at, note });
}

function mapPoop(event) {
  const { details, note } = readOptionalValue(event, readStool);
  return createCare('diaper', event, { diaper: 'dirty', note: joinLines(details, note) });
}

function mapFood(event, details) {
  const { foods, note } = splitFoods(event.rest);
  return createCare('food', event, { foods, note: joinLines(details, note) });
}

function mapPlay(event, details) {
  const { minutes, note } = readOptionalValue(event, readDuration);
  const endAt = minutes === null ? null : event.at + minutes * MINUTE_MS;
  return createCare('play', event, { endAt, note: joinLines(details, note) });
}

function mapMedicine(event) {
  const [name, ...otherLines] = event.rest.split('\n');
  const values =
    name.length <= MAX_LENGTHS.title
      ? { medicineName: name, note: otherLines.join('\n').trim() }
      : { note: event.rest };
  return createCare('medicine', event, values);
}

function mapTemperature({ at, rest }) {
  const { value, note } = readMeasurement(rest, 'temperature');
  return createIllnessRow({ at, tempC: value ?? NaN, note });
}

/** A growth entry has no note, so a line with one also becomes a note event. */
function mapGrowth(event, field, dimension) {
  const { value, note } = readMeasurement(event.rest, dimension);
  const row = createGrowthRow({ date: event.date, [field]: value ?? NaN });
  return value !== null && note ? [row, mapNote(event)] : row;
}

const mapSymptom = ({ kind, at, rest }) => createIllnessRow({ at, symptoms: [kind], note: rest });
const mapIllnessNote = ({ at, label, rest }) =>
  createIllnessRow({ at, note: joinWords(label, rest) });

const MAPPERS = {
  breast: (event) => createCare('breast', event, readOptionalValue(event, readNursing)),
  formula: (event) => mapVolume('bottle', event),
  expressedMilk: (event) => mapVolume('bottle', event, event.label),
  pumping: (event) => mapVolume('pumping', event),
  sleepStart: (event) => ({
    role: 'sleepStart',
    note: readOptionalValue(event, readDuration).note,
  }),
  wake: mapWake,
  pee: (event) => createCare('diaper', event, { diaper: 'wet', note: event.rest }),
  poop: mapPoop,
  bath: (event) => createCare('bath', event, { note: event.rest }),
  meal: (event) => mapFood(event),
  snack: (event) => mapFood(event, event.label),
  walk: (event) => mapPlay(event, event.label),
  play: (event) => mapPlay(event),
  temperature: mapTemperature,
  weight: (event) => mapGrowth(event, 'weightKg', 'weight'),
  height: (event) => mapGrowth(event, 'heightCm', 'length'),
  head: (event) => mapGrowth(event, 'headCm', 'length'),
  // The line has no vaccine code or dose number, so a parent records the dose in Health.
  vaccine: (event) => [mapNote(event), createNoticeRow('vaccine', event.date)],
  medicine: mapMedicine,
  milestone: ({ date, label, rest }) => createMemoryRow({ date, text: rest || label }),
  vomiting: mapSymptom,
  cough: mapSymptom,
  injury: mapIllnessNote,
  hospital: mapIllnessNote,
  memo: (event) => createCare('note', event, { note: event.rest || event.label }),
  custom: mapNote,
};

/** Returns the rows of an event, which is the result of `splitLabel` with `date` and `at`. */
export function mapEvent(event) {
  return SCHEDULED_PATTERN.test(event.rest) && (!event.isNoteOnly || event.kind === 'vaccine')
    ? [createSkipRow('scheduled')]
    : [MAPPERS[event.kind](event)].flat();
}
