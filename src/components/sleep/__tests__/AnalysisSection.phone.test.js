import { screen } from '@testing-library/react-native';
import { summarizeNights } from '../../../../functions/src/domain/sleepAnalysis';
import { listTrainingNights } from '../../../../functions/src/domain/trainingNights';
import { createServerError } from '../../../../test/support/memoryServer';
import { applyChange, NOW, openRoute, press, renderApp } from '../../../../test/support/renderApp';
import {
  buildNightSleeps,
  buildSleepPlan,
  createPlanRecords,
  IMPROVING_NIGHTS,
} from '../../../../test/support/sleepFactories';

const PLAN = buildSleepPlan({ startDate: '2025-06-04' });

function buildAnalysis(id, nights, createdAt = NOW) {
  const summary = summarizeNights(listTrainingNights(PLAN, buildNightSleeps(PLAN, nights), NOW));
  return {
    id,
    planId: PLAN.id,
    summary,
    text: '',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

const ANALYSIS = buildAnalysis('plan-2', IMPROVING_NIGHTS);

const getAnalysisCard = () => screen.getByTestId('sleep-analysis');

async function renderPlan({ nights, ...options } = {}) {
  const app = await renderApp({ records: createPlanRecords(PLAN.startDate, nights), ...options });
  await openRoute('SleepTraining');
  return { ...app, callFunction: app.services.backend.callFunction };
}

afterEach(() => jest.restoreAllMocks());

test("the server's analysis shows once, before and after it reaches the cache", async () => {
  const { callFunction, server } = await renderPlan();
  callFunction.mockResolvedValue(ANALYSIS);
  await press('Analyze these nights');
  expect(getAnalysisCard()).toHaveTextContent(/^Nights have improved.*any health concern\.$/);
  await applyChange(() => server.put('analyses', ANALYSIS));
  expect(screen.getAllByText('Nights have improved')).toHaveLength(1);
});

test('the button is disabled during a request', async () => {
  const { callFunction } = await renderPlan();
  callFunction.mockReturnValue(new Promise(() => {}));
  await press('Analyze these nights');
  expect(screen.getByRole('button', { name: 'Analyze these nights' })).toBeDisabled();
});

test.each([
  ['functions/deadline-exceeded', undefined, 'Analysis unavailable, try later'],
  ['functions/failed-precondition', 'notEnoughNights', 'An analysis needs 5 finished nights.'],
])('the error %s is explained beside the chart', async (code, reason, message) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { callFunction } = await renderPlan();
  callFunction.mockRejectedValue(createServerError(code, reason));
  await press('Analyze these nights');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByTestId('training-chart')).toBeOnTheScreen();
});

test('offline, the analysis runs on the cache and is labelled as not saved', async () => {
  const { callFunction, setEnvironment } = await renderPlan();
  await setEnvironment({ isConnected: false });
  await press('Analyze these nights');
  expect(getAnalysisCard()).toHaveTextContent(/^Not saved.*from 8 h 10 min to 9 h 40 min/);
  expect(callFunction).not.toHaveBeenCalled();
});

test('a night that has not reached the server is analyzed on the phone', async () => {
  const { server } = await renderPlan({ nights: IMPROVING_NIGHTS.slice(1) });
  server.onOperation = () => new Promise(() => {});
  await press('Add a night');
  await press('Save');
  await press('Analyze these nights');
  expect(getAnalysisCard()).toHaveTextContent(/^Not saved.*Of 5 nights/);
});

test("the partner's analysis is in the reader's language", async () => {
  const { server } = await renderPlan({ preferences: { language: 'ja' } });
  await applyChange(() => server.put('analyses', ANALYSIS));
  expect(getAnalysisCard()).toHaveTextContent(/^夜のねんねが良くなっています/);
});

test('an earlier analysis opens from its row', async () => {
  const { server } = await renderPlan();
  const earlier = buildAnalysis('plan-1', [...IMPROVING_NIGHTS].reverse(), NOW - 1);
  await applyChange(() => [earlier, ANALYSIS].forEach((item) => server.put('analyses', item)));
  await press(/^Nights have become harder/);
  expect(screen.getByText('Down by 1 h 30 min, from 9 h 40 min to 8 h 10 min.')).toBeOnTheScreen();
});
