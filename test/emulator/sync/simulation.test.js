import { waitUntil } from '../../support/waitUntil';
import { expectConvergence, findLogsWithWrongPoints, readServer } from './convergence';
import { countDroppedEvents, redeliverEvents } from './droppedEvents';
import { CONVERGENCE_TIMEOUT_MS, runSimulation } from './runSimulation';

const FAMILY_COUNT = Number(process.env.FUTABA_SIMULATION_FAMILIES ?? 1);
const FIRST_SEED = Number(process.env.FUTABA_SIMULATION_SEED ?? 1);
const SEEDS = Array.from({ length: FAMILY_COUNT }, (_, index) => FIRST_SEED + index);
const OPERATION_COUNT = 250;

const totals = {};

function addToTotals(counts) {
  for (const [name, count] of Object.entries(counts)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
}

/** Each dropped event excuses the points of one log. The triggers must correct all others. */
async function repairDroppedEvents({ family, phones }, droppedEventCount) {
  const logs = await waitUntil(async () => {
    const wrongLogs = findLogsWithWrongPoints(await readServer(family.id), family.parentIds);
    expect(wrongLogs.length).toBeLessThanOrEqual(droppedEventCount);
    return wrongLogs;
  }, CONVERGENCE_TIMEOUT_MS);
  await redeliverEvents(family.id, logs);
  await Promise.all(phones.map((phone) => phone.restart()));
  addToTotals({ droppedEvents: droppedEventCount, redeliveredEvents: logs.length });
}

test.each(SEEDS)(
  `three phones converge after ${OPERATION_COUNT} operations with faults, seed %i`,
  async (seed) => {
    const previousDropCount = countDroppedEvents();

    async function verify(simulation) {
      const droppedEventCount = countDroppedEvents() - previousDropCount;
      if (droppedEventCount > 0) {
        await repairDroppedEvents(simulation, droppedEventCount);
      }
      await waitUntil(() => expectConvergence(simulation), CONVERGENCE_TIMEOUT_MS);
      const { operations, savedOperationIds, faultCounts } = simulation;
      addToTotals({ operations: operations.length, saved: savedOperationIds.size, ...faultCounts });
    }

    await runSimulation({ seed, operationCount: OPERATION_COUNT, verify });
    process.stdout.write(`Totals after seed ${seed}: ${JSON.stringify(totals)}\n`);
  },
  3 * CONVERGENCE_TIMEOUT_MS,
);
