import { randomUUID } from 'node:crypto';
import { getAdminCollection, readServerDocuments } from '../../../dev/seed/admin';
import { buildChoreLog, buildReward } from '../../support/balanceFactories';
import { closeClients, createClient } from '../../support/emulatorClients';
import { waitUntilPointsEqual } from '../../support/pointAssertions';
import { seedTestFamily } from '../../support/seedTestFamily';

const DAY_AT = Date.parse('2025-06-10T12:00+09:00');

jest.setTimeout(120_000);
afterEach(closeClients);

/** Mio has earned `points` with chores, and Ken has created a reward that costs 20. */
async function openFamily(points) {
  const family = await seedTestFamily({
    records: ({ mioId, kenId }) => ({
      rewards: [buildReward({ cost: 20, createdBy: kenId })],
      choreLogs: Array.from({ length: points / 10 }, () =>
        buildChoreLog({ loggerId: mioId, at: DAY_AT }),
      ),
    }),
  });
  await waitUntilPointsEqual(family, [points, 0]);
  const mio = await createClient(family.mioId);
  const redeem = (overrides, client = mio) =>
    client.call('redeemReward', {
      familyId: family.id,
      rewardId: 'cake',
      redemptionId: randomUUID(),
      expectedCost: 20,
      ...overrides,
    });
  return { family, redeem };
}

const expectRefusal = (request, reason) =>
  expect(request).rejects.toMatchObject({ details: { reason } });

test('a redemption deducts the cost and records the title', async () => {
  const { family, redeem } = await openFamily(30);
  expect(await redeem()).toEqual({ points: 10 });
  await waitUntilPointsEqual(family, [10, 0]);
  expect(await readServerDocuments(family.id, 'pointEntries')).toContainEqual(
    expect.objectContaining({ reason: 'redeem', delta: -20, refId: 'cake', title: 'Cake' }),
  );
  expect(await readServerDocuments(family.id, 'pointBalances')).toMatchObject([
    { lastRedemption: { title: 'Cake' } },
  ]);
});

test('a balance equal to the cost is enough', async () => {
  const { redeem } = await openFamily(20);
  expect(await redeem()).toEqual({ points: 0 });
});

test('a balance below the cost is refused and unchanged', async () => {
  const { family, redeem } = await openFamily(10);
  await expectRefusal(redeem(), 'notEnoughPoints');
  await waitUntilPointsEqual(family, [10, 0]);
});

test("a parent without a balance cannot spend the partner's", async () => {
  const { family, redeem } = await openFamily(20);
  await expectRefusal(redeem({}, await createClient(family.kenId)), 'notEnoughPoints');
});

test('concurrent redemptions never overspend', async () => {
  const { family, redeem } = await openFamily(50);
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => redeem()));
  const outcomes = results.map(({ status, reason }) => reason?.details?.reason ?? status).sort();
  expect(outcomes).toEqual(['fulfilled', 'fulfilled', 'notEnoughPoints', 'notEnoughPoints']);
  await waitUntilPointsEqual(family, [10, 0]);
});

test('a repeated redemptionId spends once', async () => {
  const { family, redeem } = await openFamily(40);
  const request = { redemptionId: randomUUID() };
  await Promise.all([redeem(request), redeem(request)]);
  expect(await redeem(request)).toEqual({ points: 20 });
  await waitUntilPointsEqual(family, [20, 0]);
});

test("the partner's redemptionId is refused", async () => {
  const { family, redeem } = await openFamily(20);
  const request = { redemptionId: randomUUID() };
  await redeem(request);
  await expect(redeem(request, await createClient(family.kenId))).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

test('a reversal after a redemption makes the balance negative', async () => {
  const { family, redeem } = await openFamily(20);
  await redeem();
  await getAdminCollection(family.id, 'choreLogs').doc('choreLogs-0').update({ deleted: true });
  await waitUntilPointsEqual(family, [-10, 0]);
});

test('a cost that differs from the confirmed one is refused', async () => {
  const { redeem } = await openFamily(20);
  await expectRefusal(redeem({ expectedCost: 10 }), 'rewardCostChanged');
});

test('an unknown or deleted reward is refused', async () => {
  const { family, redeem } = await openFamily(0);
  await getAdminCollection(family.id, 'rewards').doc('cake').update({ deleted: true });
  await expectRefusal(redeem(), 'rewardNotFound');
  await expectRefusal(redeem({ rewardId: 'unknown' }), 'rewardNotFound');
});

describe('access', () => {
  test('a signed-out caller is denied', async () => {
    const { redeem } = await openFamily(0);
    await expect(redeem({}, await createClient(null))).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('a member of another family is denied', async () => {
    const { redeem } = await openFamily(0);
    const otherFamily = await seedTestFamily();
    await expectRefusal(redeem({}, await createClient(otherFamily.mioId)), 'notMember');
  });

  test('a former member is denied', async () => {
    const { family, redeem } = await openFamily(20);
    const familyRef = getAdminCollection(family.id, 'families').doc(family.id);
    await familyRef.update({ memberIds: [family.kenId] });
    await expectRefusal(redeem(), 'notMember');
  });

  test('a user who is being deleted is denied', async () => {
    const { family, redeem } = await openFamily(20);
    await getAdminCollection(family.id, 'users').doc(family.mioId).update({ isDeleting: true });
    await expectRefusal(redeem(), 'notMember');
  });

  test.each([
    { familyId: null },
    { rewardId: 'a/b' },
    { redemptionId: '' },
    { expectedCost: 0 },
    { expectedCost: '20' },
  ])('the input %j is refused', async (overrides) => {
    const { redeem } = await openFamily(0);
    await expect(redeem(overrides)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });
});
