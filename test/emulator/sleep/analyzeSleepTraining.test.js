import { doc, getDoc, setDoc } from 'firebase/firestore';
import { adminFirestore, getAdminCollection, readServerDocuments } from '../../../dev/seed/admin';
import { writeDocuments } from '../../../dev/seed/writeFamily';
import { TRANSLATIONS } from '../../../src/i18n/translations';
import { closeClients, createClient } from '../../support/emulatorClients';
import { seedTestFamily } from '../../support/seedTestFamily';
import { createPlanRecords, IMPROVING_NIGHTS } from '../../support/sleepFactories';

async function setUpPlan(nights) {
  const family = await seedTestFamily({ records: createPlanRecords('2025-06-01', nights) });
  const requestAnalysis = (client, data) =>
    client.call('analyzeSleepTraining', { familyId: family.id, planId: 'plan', ...data });
  return {
    family,
    mio: await createClient(family.mioId),
    requestAnalysis,
    readAnalyses: () => readServerDocuments(family.id, 'analyses'),
  };
}

afterEach(closeClients);

describe('results', () => {
  test('5 nights give a stored analysis that names no parent', async () => {
    const { family, mio, requestAnalysis, readAnalyses } = await setUpPlan();
    const analysis = await requestAnalysis(mio);
    expect(analysis).toMatchObject({
      planId: 'plan',
      familyId: family.id,
      deleted: false,
      summary: { nightCount: 5, verdict: 'improved' },
    });
    expect(await readAnalyses()).toEqual([analysis]);
    expect(JSON.stringify(analysis)).not.toContain(family.mioId);
  });

  test('each parent gets the text in their language, ending with the disclaimer', async () => {
    const { mio, requestAnalysis } = await setUpPlan();
    for (const language of ['en', 'ja']) {
      const { text } = await requestAnalysis(mio, { language });
      expect(text.split('\n').at(-1)).toBe(TRANSLATIONS[language].common.disclaimer);
    }
  });

  test('concurrent and repeated requests on unchanged nights store one analysis', async () => {
    const { family, mio, requestAnalysis, readAnalyses } = await setUpPlan();
    const ken = await createClient(family.kenId);
    await Promise.all([requestAnalysis(mio), requestAnalysis(ken, { language: 'ja' })]);
    await requestAnalysis(mio);
    expect(await readAnalyses()).toHaveLength(1);
  });

  test('a changed night adds an analysis and keeps the earlier one', async () => {
    const { family, mio, requestAnalysis, readAnalyses } = await setUpPlan();
    const first = await requestAnalysis(mio);
    await getAdminCollection(family.id, 'careEvents').doc('careEvents-4').update({ settleMin: 90 });
    const second = await requestAnalysis(mio);
    expect(second.summary.verdict).toBe('mixed');
    expect(await readAnalyses()).toEqual([first, second]);
  });

  test('the partner can read an analysis, and its requester cannot overwrite it', async () => {
    const { family, mio, requestAnalysis } = await setUpPlan();
    const { id } = await requestAnalysis(mio);
    const ken = await createClient(family.kenId);
    const path = `families/${family.id}/analyses/${id}`;
    expect((await getDoc(doc(ken.firestore, path))).exists()).toBe(true);
    await expect(setDoc(doc(mio.firestore, path), { text: 'Edited' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('refusals', () => {
  const NOT_ENOUGH_NIGHTS = {
    code: 'functions/failed-precondition',
    details: { reason: 'notEnoughNights' },
  };
  const NOT_MEMBER = { code: 'functions/permission-denied', details: { reason: 'notMember' } };

  test('4 nights are refused, and nothing is stored', async () => {
    const { mio, requestAnalysis, readAnalyses } = await setUpPlan(IMPROVING_NIGHTS.slice(1));
    await expect(requestAnalysis(mio)).rejects.toMatchObject(NOT_ENOUGH_NIGHTS);
    expect(await readAnalyses()).toEqual([]);
  });

  test('a deleted night does not count', async () => {
    const { family, mio, requestAnalysis } = await setUpPlan();
    const { id, familyId, loggerId, startAt, updatedAt } = family.documents.careEvents[0];
    await writeDocuments(familyId, 'careEvents', [
      { id, familyId, loggerId, startAt, updatedAt, deleted: true },
    ]);
    await expect(requestAnalysis(mio)).rejects.toMatchObject(NOT_ENOUGH_NIGHTS);
  });

  test('a missing or deleted plan is not found', async () => {
    const { family, mio, requestAnalysis } = await setUpPlan([]);
    await getAdminCollection(family.id, 'sleepPlans').doc('plan').set({ deleted: true });
    for (const planId of ['plan', 'missing']) {
      await expect(requestAnalysis(mio, { planId })).rejects.toMatchObject({
        code: 'functions/not-found',
      });
    }
  });

  test('a signed-out caller is refused', async () => {
    const { requestAnalysis } = await setUpPlan([]);
    await expect(requestAnalysis(await createClient(null))).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('a member of another family is refused', async () => {
    const { requestAnalysis } = await setUpPlan([]);
    const outsider = await createClient((await seedTestFamily()).mioId);
    await expect(requestAnalysis(outsider)).rejects.toMatchObject(NOT_MEMBER);
  });

  test('a former member is refused', async () => {
    const { family, mio, requestAnalysis } = await setUpPlan([]);
    await adminFirestore.doc(`families/${family.id}`).update({ memberIds: [family.kenId] });
    await expect(requestAnalysis(mio)).rejects.toMatchObject(NOT_MEMBER);
  });

  test.each([{ planId: null }, { planId: 'a/b' }, { familyId: 7 }, { language: 'fr' }])(
    '%j is invalid',
    async (data) => {
      const { mio, requestAnalysis } = await setUpPlan([]);
      await expect(requestAnalysis(mio, data)).rejects.toMatchObject({
        code: 'functions/invalid-argument',
      });
    },
  );
});
