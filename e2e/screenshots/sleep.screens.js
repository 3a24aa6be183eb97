import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { addDaysToDate, toDateString } from '../../src/utils/dates';
import { buildCareEvent } from '../../test/support/factories';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { buildNightSleeps, buildSleepPlan } from '../../test/support/sleepFactories';
import { getButton, openRoute, pickDate, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';
import { createButtonPresser } from './pressButton';

const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));

defineScreenshots('sleep', async ({ seedGeneratedFamily, openHome, capture, translate, now }) => {
  const family = await seedGeneratedFamily({ dayCount: 42 });
  const page = await openHome(family.parentIds[0]);
  const press = createButtonPresser(page, translate);
  const [activePlan, endedPlan] = family.documents.sleepPlans;
  await capture(page, 'card-awake');
  await page.clock.setSystemTime(now + 2 * HOUR_MS);
  await page.clock.runFor(2000);
  await capture(page, 'card-passed');
  await page.clock.setSystemTime(now + 7 * HOUR_MS);
  await press('care.log.sleep');
  await capture(page, 'card-asleep');
  await press('common.undo');

  await openRoute(page, 'SleepTraining');
  await capture(page, 'training');
  await page.route('**/analyzeSleepTraining', (route) => route.abort());
  await press('sleepTraining.analysis.request');
  await scrollTo(page.getByRole('alert'));
  await capture(page, 'analysis-error');
  await page.unroute('**/analyzeSleepTraining');
  await press('sleepTraining.analysis.request');
  await scrollTo(page.getByTestId('sleep-analysis'));
  await capture(page, 'analysis');
  await scrollTo(getButton(page, translate('sleepTraining.end')));
  await capture(page, 'nights');
  await press('sleepTraining.end');
  await capture(page, 'end-dialog');
  await press('common.cancel');

  for (const [routeName, params, name] of [
    ['TrainingNight', { planId: activePlan.id, date: activePlan.startDate }, 'night'],
    ['SleepAnalysis', { analysisId: family.documents.analyses[0].id }, 'earlier-analysis'],
    ['SleepPlanForm', { childId: 'hana', planId: endedPlan.id }, 'plan-edit'],
  ]) {
    await openRoute(page, routeName, params);
    await capture(page, name);
    await press('common.close');
  }

  await setOffline(page, true);
  await press('sleepTraining.analysis.request');
  await scrollTo(page.getByText(translate('sleepTraining.analysis.unsavedTitle')));
  await capture(page, 'analysis-offline');
  await openRoute(page, 'SleepPlan', { planId: endedPlan.id });
  await capture(page, 'earlier-plan');
});

defineScreenshots('sleep-first-use', async ({ openHome, capture, translate, now }) => {
  const family = await seedTestFamily({
    now,
    records: ({ mioId }) => ({
      careEvents: [
        buildCareEvent({ loggerId: mioId, type: 'sleep', startAt: now - 995 * MINUTE_MS }),
      ],
    }),
  });
  const page = await openHome(family.mioId);
  const press = createButtonPresser(page, translate);
  await capture(page, 'overlong');
  await press('sleepEnd.setEnd');
  await press('common.save');
  await capture(page, 'end-time-error');
  await press('common.delete');
  await press('common.delete');
  await capture(page, 'card-empty');

  await openRoute(page, 'SleepTraining');
  await capture(page, 'no-plan');
  await setOffline(page, true);
  await press('sleepTraining.planForm.addTitle');
  await press('common.save');
  await capture(page, 'plan-error');
  await press('sleepTraining.planForm.methods.routine');
  const startDate = addDaysToDate(toDateString(now), -3);
  await pickDate(page, translate('sleepTraining.planForm.startDate'), startDate);
  await press('common.save');
  await capture(page, 'no-nights');
  await press('sleepTraining.nightForm.addTitle');
  await capture(page, 'night-form');
  await press('common.save');
  await capture(page, 'one-night');
});

defineScreenshots('sleep-long-plan', async ({ openHome, capture, translate, now }) => {
  const startDate = addDaysToDate(toDateString(now), -95);
  const family = await seedTestFamily({
    now,
    child: { birthDate: addDaysToDate(startDate, -200) },
    records: ({ mioId }) => ({
      sleepPlans: [
        buildSleepPlan({
          startDate,
          method: 'Gentle gradual retreat with a fixed routine and white noise',
        }),
      ],
      careEvents: buildNightSleeps(
        { loggerId: mioId, startDate },
        Array.from({ length: 90 }, (_, index) => ({
          totalMin: 480 + index * 2 - (index % 4) * 20,
          wakingCount: Math.floor((90 - index) / 20) + (index % 2),
        })),
      ).filter((_, index) => index % 17 !== 5),
    }),
  });
  const page = await openHome(family.mioId);
  await openRoute(page, 'SleepTraining');
  await capture(page, 'downloading');
  await page.getByText(translate('sync.historyGap')).waitFor({ state: 'hidden' });
  await scrollTo(page.getByTestId('training-chart'));
  await capture(page, 'chart');
});
