import { readServerDocuments } from '../../../dev/seed/admin';
import { MINUTE_MS } from '../../../src/constants/time';
import { selectRecords } from '../../../src/stores/familyDataSelectors';
import { getTimeField } from '../../../src/utils/partitions';

const COLLECTIONS = ['children', 'careEvents', 'choreLogs', 'pointEntries', 'pointBalances'];
const CONFLICT_FREE_FIELDS = ['note', 'medicineName'];

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);
const sortById = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
const isLive = (document) => !document.deleted;

export async function readServer(familyId) {
  const lists = await Promise.all(COLLECTIONS.map((name) => readServerDocuments(familyId, name)));
  return Object.fromEntries(COLLECTIONS.map((name, index) => [name, lists[index]]));
}

async function readPhone({ client }, collection) {
  return getTimeField(collection)
    ? (await client.engine.readRange(collection)).records
    : selectRecords(client.getState(), collection);
}

/** The product's rule for points, written independently of the app's code. */
function computePoints(log, uid) {
  if (log.deleted || log.type === 'note' || (log.assigneeId ?? log.loggerId) !== uid) {
    return 0;
  }
  const hour = new Date((log.startAt ?? log.at) + log.utcOffsetMinutes * MINUTE_MS).getUTCHours();
  return hour >= 22 || hour < 5 ? 15 : 10;
}

function listLogs(server) {
  return ['careEvents', 'choreLogs'].flatMap((collection) =>
    server[collection].map((log) => ({ ...log, collection })),
  );
}

function sumEntries(entries, uid) {
  return sumNumbers(entries.filter(({ userId }) => userId === uid).map(({ delta }) => delta));
}

export function findLogsWithWrongPoints(server, parentIds) {
  return listLogs(server).filter((log) => {
    const entries = server.pointEntries.filter(({ refId }) => refId === log.id);
    return parentIds.some((uid) => sumEntries(entries, uid) !== computePoints(log, uid));
  });
}

function expectCorrectPoints(server, parentIds) {
  for (const uid of parentIds) {
    const points = sumNumbers(listLogs(server).map((log) => computePoints(log, uid)));
    expect({
      balance: server.pointBalances.find(({ id }) => id === uid)?.points ?? 0,
      ledger: sumEntries(server.pointEntries, uid),
    }).toEqual({ balance: points, ledger: points });
  }
}

function hasTakenEffect({ kind, fields, previousFields }, document, previousValues) {
  if (!document || kind === 'delete') {
    return Boolean(document?.deleted);
  }
  if (document.deleted || kind === 'create') {
    return true;
  }
  if (kind === 'stopSleep') {
    return document.endAt !== null;
  }
  // An edit from an outdated view is a conflict, which it may lose. The values only increase.
  return CONFLICT_FREE_FIELDS.filter(
    (name) => name in fields && previousFields[name] === (previousValues[name] ?? ''),
  ).every((name) => Number(document[name]) >= Number(fields[name]));
}

function findLostOperations({ operations, savedOperationIds }, server) {
  const documents = new Map(
    Object.values(server)
      .flat()
      .map((item) => [item.id, item]),
  );
  const writtenValues = new Map();
  return operations.filter((operation) => {
    const previousValues = writtenValues.get(operation.documentId) ?? {};
    writtenValues.set(operation.documentId, { ...previousValues, ...operation.fields });
    return (
      savedOperationIds.has(operation.id) &&
      !hasTakenEffect(operation, documents.get(operation.documentId), previousValues)
    );
  });
}

function findDuplicateRecords({ operations }, server) {
  const createdIds = new Set(operations.map(({ documentId }) => documentId));
  return [...server.careEvents, ...server.choreLogs].filter(({ id }) => !createdIds.has(id));
}

export async function expectConvergence(simulation) {
  const server = await readServer(simulation.family.id);
  expect(findLostOperations(simulation, server)).toEqual([]);
  expect(findDuplicateRecords(simulation, server)).toEqual([]);
  expectCorrectPoints(server, simulation.family.parentIds);
  for (const phone of simulation.phones) {
    for (const collection of COLLECTIONS) {
      expect(sortById(await readPhone(phone, collection))).toEqual(
        sortById(server[collection].filter(isLive)),
      );
    }
  }
}
