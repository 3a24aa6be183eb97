import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../../../dev/seed/random';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { seedTestFamily } from '../../support/seedTestFamily';
import { waitUntil } from '../../support/waitUntil';
import { startPhone } from './simulatedPhone';
import { FAULTS, USER_ACTIONS } from './simulationSteps';

const FAULT_PROBABILITY = 0.12;
const RECOVERY_PROBABILITY = 0.12;
const STEP_INTERVAL_MS = 40;

export const CONVERGENCE_TIMEOUT_MS = 5 * MINUTE_MS;

async function recoverAll(phones) {
  await Promise.all(phones.map((phone) => phone.recover()));
  // The app does this on returning to the foreground.
  phones.forEach((phone) => phone.client.engine.reconnectIfStale());
  await waitUntil(() => {
    const unsynced = phones.filter((phone) => !phone.client.isSynced());
    expect(unsynced.map((phone) => [phone.name, phone.client.getState().operations])).toEqual([]);
  }, CONVERGENCE_TIMEOUT_MS);
}

/** Runs a user action, and returns the operations that it queued. */
function runAction(action, context) {
  const getOperations = () => context.phone.client.getState().operations;
  const previousCount = getOperations().length;
  action(context);
  return getOperations().slice(previousCount);
}

/**
 * Drives three phones, two of them Mio's, through random actions and faults until they have queued
 * `operationCount` operations. Then the faults end, the queues drain, and `verify(simulation)` runs.
 */
export async function runSimulation({ seed, operationCount, verify }) {
  // Actions draw a varying count of numbers, so the faults have a generator of their own.
  const random = createRandom(seed);
  const actionRandom = createRandom(-seed);
  const family = await seedTestFamily();
  const savedOperationIds = new Set();
  const onOperationSaved = ({ id }) => savedOperationIds.add(id);
  const phones = await Promise.all(
    [
      { name: 'mioPhone', uid: family.mioId, clockSkewMs: 0 },
      { name: 'mioTablet', uid: family.mioId, clockSkewMs: -120 * SECOND_MS },
      { name: 'kenPhone', uid: family.kenId, clockSkewMs: 90 * SECOND_MS },
    ].map((options) => startPhone({ ...options, familyId: family.id, onOperationSaved })),
  );
  const faultCounts = Object.fromEntries(Object.keys(FAULTS).map((name) => [name, 0]));
  const simulation = { family, phones, operations: [], savedOperationIds, faultCounts };
  let stepIndex = 0;

  async function runStep() {
    const phone = random.pickItem(phones);
    if (phone.isKilled()) {
      await phone.restart();
    }
    if (random.hasChance(FAULT_PROBABILITY)) {
      const faultName = random.pickItem(Object.keys(FAULTS));
      faultCounts[faultName] += 1;
      FAULTS[faultName](phone, random);
    } else if (random.hasChance(RECOVERY_PROBABILITY)) {
      await phone.recover();
    }
    stepIndex += 1;
    const context = { phone, random: actionRandom, stepIndex, parentIds: family.parentIds };
    simulation.operations.push(...runAction(random.pickItem(USER_ACTIONS), context));
    await sleep(STEP_INTERVAL_MS);
  }

  try {
    await recoverAll(phones);
    while (simulation.operations.length < operationCount) {
      await runStep();
    }
    await recoverAll(phones);
    await verify(simulation);
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
