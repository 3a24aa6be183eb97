import { readServerDocuments } from '../../../dev/seed/admin';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { selectRecords } from '../../../src/stores/familyDataSelectors';
import { getTimeField } from '../../../src/utils/partitions';
import { waitUntil } from '../../support/waitUntil';
import { CONVERGENCE_TIMEOUT_MS, runSimulation } from './runSimulation';

const OPERATION_COUNT = Number(process.env.FUTABA_SIMULATION_OPERATIONS ?? 200);
const SEED = Number(process.env.FUTABA_SIMULATION_SEED ?? 1);
const MAX_OPERATION_MS = 2 * SECOND_MS;
const COLLECTIONS = ['children', 'careEvents', 'choreLogs', 'pointEntries', 'pointBalances'];
const CONFLICT_FREE_FIELDS = ['note', 'medicineName'];

const sortById = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
const isLive = (document) => !document.deleted;

async function readServer(familyId) {
  const lists = await Promise.all(COLLECTIONS.map((name) => readServerDocuments(familyId, name)));
  return Object.fromEntries(COLLECTIONS.map((name, index) => [name, lists[index]]));
}

async function readPhone({ client }, collection) {
  return getTimeField(collection)
    ? (await client.engine.readRange(collection)).records
    : selectRecords(client.getState(), collection);
}

/** The specification's rule, written independently of the app's. */
function computePoints(server, uid) {
  const getPoints = (instant, utcOffsetMinutes) => {
    const hour = new Date(instant + utcOffsetMinutes * MINUTE_MS).getUTCHours();
    return hour >= 22 || hour < 5 ? 15 : 10;
  };
  const carePoints = server.careEvents
    .filter((event) => isLive(event) && event.loggerId === uid && event.type !== 'note')
    .map((event) => getPoints(event.startAt, event.utcOffsetMinutes));
  const chorePoints = server.choreLogs
    .filter((log) => isLive(log) && log.assigneeId === uid)
    .map((log) => getPoints(log.at, log.utcOffsetMinutes));
  return [...carePoints, ...chorePoints].reduce((total, points) => total + points, 0);
}

function expectCorrectPoints(server, parentIds) {
  for (const uid of parentIds) {
    const entries = server.pointEntries.filter((entry) => entry.userId === uid);
    expect({
      balance: server.pointBalances.find(({ id }) => id === uid)?.points ?? 0,
      ledger: entries.reduce((total, entry) => total + entry.delta, 0),
    }).toEqual({ balance: computePoints(server, uid), ledger: computePoints(server, uid) });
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

async function expectConvergence(simulation) {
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

function reportProgress({ operations, savedOperationIds, faultCounts, redeliveredRoundCount }) {
  process.stdout.write(
    `Converged after ${operations.length} operations, ${savedOperationIds.size} of them stored; ` +
      `${redeliveredRoundCount} rounds redelivered; faults ${JSON.stringify(faultCounts)}\n`,
  );
}

test(
  `three phones converge after ${OPERATION_COUNT} operations with faults`,
  async () => {
    const { faultCounts } = await runSimulation({
      seed: SEED,
      operationCount: OPERATION_COUNT,
      async onRoundEnd(simulation) {
        await waitUntil(() => expectConvergence(simulation), CONVERGENCE_TIMEOUT_MS);
        reportProgress(simulation);
      },
    });
    expect(Object.values(faultCounts)).not.toContain(0);
  },
  2 * CONVERGENCE_TIMEOUT_MS + OPERATION_COUNT * MAX_OPERATION_MS,
);
