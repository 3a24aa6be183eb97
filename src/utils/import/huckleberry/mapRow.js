import { foldWidth, parseQuantity } from '../quantities';
import {
  createCareRow,
  createGrowthRow,
  createIllnessRow,
  createSkipRow,
  getNursingFields,
  joinLines,
  splitFoods,
} from '../rows';
import { toKeyword } from './readTable';
import { parseDurationMinutes } from './rowTimes';

// The meaning of a column depends on the row's type. What no field can hold goes into the note.

const joinDetails = (details) => details.filter(Boolean).join(', ');
const listDetails = (row) => [row.startCondition, row.startLocation, row.endCondition];
const createNote = (row, details) => joinLines(joinDetails(details), row.notes);

function createCare(type, row, details, values) {
  const { startAt, endAt } = row;
  return createCareRow({ type, startAt, endAt, note: createNote(row, details), ...values });
}

const mapLabelled = (type) => (row) => createCare(type, row, [row.type, ...listDetails(row)]);

function mapSleep(row) {
  return row.endAt === null
    ? createSkipRow('unfinishedSleep')
    : createCare('sleep', row, listDetails(row));
}

function mapBreast(row) {
  const minutes = {};
  for (const [text, defaultSide] of [
    [row.startCondition, 'R'],
    [row.endCondition, 'L'],
  ].filter(([cell]) => cell)) {
    const side = /[LR]$/i.exec(text)?.[0].toUpperCase() ?? defaultSide;
    minutes[side] = parseDurationMinutes(text.replace(/ ?[LR]$/i, ''));
  }
  return Object.values(minutes).includes(null)
    ? createSkipRow('invalidValue')
    : createCare('breast', row, [], getNursingFields(minutes.L, minutes.R));
}

const toAmountMl = (volume) => (volume === 0 ? null : volume);

function mapBottle(row) {
  const details = toKeyword(row.startCondition) === 'formula' ? [] : [row.startCondition];
  const amountMl = toAmountMl(parseQuantity(row.endCondition, 'volume'));
  return createCare('bottle', row, details, { amountMl });
}

function mapFeed(row) {
  const mappers = new Map([
    ['breast', mapBreast],
    ['bottle', mapBottle],
  ]);
  return (mappers.get(toKeyword(row.startLocation)) ?? mapLabelled('note'))(row);
}

function mapElimination(type, row) {
  const contents = foldWidth(row.endCondition).toLowerCase();
  const isWet = /\b(pee|both)\b/.test(contents);
  const isDirty = /\b(poo|poop|both)\b/.test(contents);
  const diaper = (isWet && isDirty && 'both') || (isWet && 'wet') || (isDirty && 'dirty') || null;
  const sizes = row.endCondition.replace(/^(both,\s?|(both|pee|poo)$)/i, '');
  // The Duration column holds the colour.
  const details = [sizes, row.duration, row.startCondition, row.startLocation];
  return createCare(type, row, details, { diaper });
}

/** A growth entry has no note, so a row with one also becomes a note event. */
function mapGrowth(row) {
  const values = {
    weightKg: parseQuantity(row.startCondition, 'weight'),
    heightCm: parseQuantity(row.startLocation, 'length'),
    headCm: parseQuantity(row.endCondition, 'length'),
  };
  const hasValue = Object.values(values).some((value) => value !== null);
  return [
    ...(hasValue || !row.notes ? [createGrowthRow({ date: row.date, ...values })] : []),
    ...(row.notes ? [mapLabelled('note')(row)] : []),
  ];
}

function mapPump(row) {
  const volumes = [row.startCondition, row.endCondition].filter(Boolean);
  const totalMl = volumes.reduce((total, text) => total + parseQuantity(text, 'volume'), 0);
  const details = [volumes.length > 1 && volumes.join(' + '), row.startLocation];
  return createCare('pumping', row, details, { amountMl: toAmountMl(totalMl) });
}

function mapSolids(row) {
  const { foods, note } = splitFoods(row.startCondition);
  return createCare('food', row, [note, row.startLocation, row.endCondition], { foods });
}

const MAPPERS = new Map(
  Object.entries({
    sleep: mapSleep,
    feed: mapFeed,
    diaper: (row) => mapElimination('diaper', row),
    potty: (row) => mapElimination('potty', row),
    growth: mapGrowth,
    meds: (row) =>
      createCare('medicine', row, [row.endCondition], {
        medicineName: row.startLocation,
        medicineAmount: row.startCondition,
      }),
    pump: mapPump,
    solids: mapSolids,
    temp: (row) =>
      createIllnessRow({
        at: row.startAt,
        tempC: parseQuantity(row.startCondition, 'temperature') ?? NaN,
        note: createNote(row, [row.startLocation, row.endCondition]),
      }),
    bath: (row) => createCare('bath', row, listDetails(row)),
    tummytime: mapLabelled('play'),
    skintoskin: mapLabelled('play'),
    indoorplay: mapLabelled('play'),
    outdoorplay: mapLabelled('play'),
  }),
);

/** Returns the rows for a table row: its cells, with `startAt`, `endAt` and `date`. */
export function mapRow(row) {
  const mapper = MAPPERS.get(toKeyword(row.type)) ?? mapLabelled('note');
  return row.type === '' ? [createSkipRow('emptyLabel')] : [mapper(row)].flat();
}
