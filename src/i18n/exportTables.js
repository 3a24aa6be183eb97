import { format } from 'date-fns';
import { MINUTE_MS } from '../constants/time';
import { toTextCell } from '../utils/export/csv';
import { getChoreTypeName } from './balanceText';
import { joinList } from './formatters';
import i18next from '.';

const toTimeCell = (instant) => instant && format(instant, 'yyyy-MM-dd HH:mm');

/** Returns a function that translates each `<prefix>.<key>` once, and null to an empty cell. */
function createTranslator(prefix) {
  const texts = new Map([[null, '']]);
  return function translateKey(key) {
    if (!texts.has(key)) {
      texts.set(key, i18next.t(`${prefix}.${key}`));
    }
    return texts.get(key);
  };
}

function createNameLookup(records, getName, missingName = '') {
  const names = new Map(records.map((record) => [record.id, toTextCell(getName(record))]));
  return (id) => names.get(id) ?? missingName;
}

function createCareColumns({ children, getParentName }) {
  const getChildName = createNameLookup(children, ({ name }) => name);
  const [getType, getSide, getDiaper, getDifficulty] = [
    'types',
    'sides',
    'diapers',
    'difficulties',
  ].map((group) => createTranslator(`care.${group}`));
  const yes = i18next.t('export.yes');

  return {
    start: ({ startAt }) => toTimeCell(startAt),
    end: ({ endAt }) => toTimeCell(endAt),
    minutes: ({ startAt, endAt }) => endAt && Math.round((endAt - startAt) / MINUTE_MS),
    child: ({ childId }) => getChildName(childId),
    type: ({ type }) => getType(type),
    amountMl: ({ amountMl }) => amountMl,
    side: ({ side }) => getSide(side),
    leftMin: ({ leftMin }) => leftMin,
    rightMin: ({ rightMin }) => rightMin,
    diaper: ({ diaper }) => getDiaper(diaper),
    foods: ({ foods }) => (foods.length > 0 ? toTextCell(joinList(foods)) : ''),
    medicineName: ({ medicineName }) => toTextCell(medicineName),
    medicineAmount: ({ medicineAmount }) => toTextCell(medicineAmount),
    settleMin: ({ settleMin }) => settleMin,
    difficulty: ({ difficulty }) => getDifficulty(difficulty),
    wakingCount: ({ wakingCount }) => wakingCount,
    isTraining: ({ isTraining }) => (isTraining ? yes : ''),
    note: ({ note }) => toTextCell(note),
    logger: ({ loggerId }) => getParentName(loggerId),
    isImported: ({ importId }) => (importId ? yes : ''),
  };
}

function createChoreColumns({ choreTypes, getParentName }) {
  const getChoreName = createNameLookup(choreTypes, getChoreTypeName);
  return {
    time: ({ at }) => toTimeCell(at),
    chore: ({ choreTypeId }) => getChoreName(choreTypeId),
    minutes: ({ minutes }) => minutes,
    assignee: ({ assigneeId }) => getParentName(assigneeId),
    logger: ({ loggerId }) => getParentName(loggerId),
  };
}

const COLUMN_FACTORIES = { careEvents: createCareColumns, choreLogs: createChoreColumns };

/** Returns `{ titles, toCells }` for the CSV of `collection`, in the current language. */
export function createCsvTable(collection, { members, ...records }) {
  const formerName = i18next.t('common.formerMember');
  const getParentName = createNameLookup(members, ({ displayName }) => displayName, formerName);
  const columns = COLUMN_FACTORIES[collection]({ ...records, getParentName });
  const cellGetters = Object.values(columns);
  return {
    titles: Object.keys(columns).map((name) => i18next.t(`export.columns.${name}`)),
    toCells: (record) => cellGetters.map((getCell) => getCell(record)),
  };
}
