import { isDeepStrictEqual } from 'node:util';
import { assertArgument, assertDocumentId } from '../common/arguments.js';
import { createRefusal, defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields, toDocument } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { MIN_ANALYSIS_NIGHT_COUNT, summarizeNights } from '../domain/sleepAnalysis.js';
import { ANALYSIS_LANGUAGES, formatSummaryText } from '../domain/sleepAnalysisText.js';
import { getPlanQueryRange, listTrainingNights } from '../domain/trainingNights.js';

async function readNights(transaction, { uid, familyId, planId }) {
  await readFamilyAsMember(transaction, familyId, uid);
  const familyRef = getFamilyRef(familyId);
  const plan = (await transaction.get(familyRef.collection('sleepPlans').doc(planId))).data();
  if (!plan || plan.deleted) {
    throw createRefusal('not-found', 'sleepPlanNotFound', `No sleep plan has the id ${planId}.`);
  }
  const { from, to } = getPlanQueryRange(plan);
  const { docs } = await transaction.get(
    familyRef.collection('careEvents').where('startAt', '>=', from).where('startAt', '<', to),
  );
  return listTrainingNights(plan, docs.map(toDocument), Date.now());
}

/** Returns the plan's latest analysis if it has the same `summary`, and otherwise adds one. */
async function saveAnalysis(transaction, { uid, familyId, planId }, { summary, text }) {
  await readFamilyAsMember(transaction, familyId, uid);
  const analysesRef = getFamilyRef(familyId).collection('analyses');
  const { docs } = await transaction.get(analysesRef.where('planId', '==', planId));
  const [latest] = docs.map(toDocument).sort((a, b) => b.createdAt - a.createdAt);
  if (isDeepStrictEqual(latest?.summary, summary)) {
    return latest;
  }

  // Concurrent requests compute the same id, so one of them retries and finds the other's result.
  const id = `${planId}-${docs.length + 1}`;
  const { updatedAt, syncedAt } = getSyncFields(latest);
  const fields = {
    familyId,
    planId,
    summary,
    text,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
  };
  transaction.set(analysesRef.doc(id), { ...fields, syncedAt });
  return { id, ...fields };
}

/** Analyzes a plan's nights and returns the stored analysis, with its `text` in `language`. */
export const analyzeSleepTraining = defineCallable(
  async (uid, { familyId, planId, language = 'en' }) => {
    assertDocumentId('planId', planId);
    assertArgument(
      ANALYSIS_LANGUAGES.includes(language),
      `language must be one of ${ANALYSIS_LANGUAGES.join(', ')}.`,
    );
    const request = { uid, familyId, planId };

    // A read-only transaction takes no locks, so it cannot delay a parent who is logging.
    const nights = await firestore.runTransaction(
      (transaction) => readNights(transaction, request),
      { readOnly: true },
    );
    const summary = summarizeNights(nights);
    if (!summary) {
      throw createRefusal(
        'failed-precondition',
        'notEnoughNights',
        `The plan ${planId} has fewer than ${MIN_ANALYSIS_NIGHT_COUNT} finished nights.`,
      );
    }

    const text = formatSummaryText(summary, language);
    const analysis = await firestore.runTransaction((transaction) =>
      saveAnalysis(transaction, request, { summary, text }),
    );
    return { ...analysis, text };
  },
);
