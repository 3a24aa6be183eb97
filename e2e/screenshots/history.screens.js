import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { addDaysToDate, toDateString } from '../../src/utils/dates';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, openRoute, pickDate, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';
import { createButtonPresser } from './pressButton';

async function scrollToEnd(page) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 3000);
}

defineScreenshots('history', async ({ seedGeneratedFamily, openHome, capture, translate, now }) => {
  const family = await seedGeneratedFamily({ dayCount: 42 });
  const page = await openHome(family.parentIds[0]);
  const press = createButtonPresser(page, translate);

  await press('home.history');
  await press('history.previousDay');
  await capture(page, 'day');
  await page.getByRole('checkbox', { name: translate('care.types.medicine') }).click();
  await capture(page, 'no-match');
  await press('history.clearFilters');
  await press('common.add');
  await capture(page, 'type-picker');
  await press('care.types.sleep');
  await capture(page, 'add-sleep');
  await press('common.close');
  await pickDate(page, translate('history.date'), addDaysToDate(toDateString(now), 3));
  await capture(page, 'date-error');
  await press('common.back');

  await openRoute(page, 'Patterns');
  await capture(page, 'patterns');
  await scrollToEnd(page);
  await capture(page, 'patterns-bars');
  await page.getByRole('tab', { name: translate('patterns.views.weeks') }).click();
  await capture(page, 'patterns-weeks');
  await press('common.back');

  await openRoute(page, 'ChildPicker');
  const toddlerName = family.documents.children[1].name;
  await page.getByRole('button', { name: new RegExp(`^${toddlerName} `) }).click();
  await openRoute(page, 'FoodsTried');
  await capture(page, 'foods');
  await page.getByTestId('tried-food-row').first().click();
  await capture(page, 'day-toddler');
  await openRoute(page, 'Patterns');
  await capture(page, 'patterns-toddler');
});

defineScreenshots('history-empty', async ({ openHome, capture, translate, now }) => {
  const family = await seedTestFamily({ now });
  const page = await openHome(family.mioId);
  const press = createButtonPresser(page, translate);

  for (const routeName of ['History', 'Patterns', 'FoodsTried']) {
    await openRoute(page, routeName);
    await capture(page, routeName.toLowerCase());
    await press('common.back');
  }

  // A backfill that the network interrupts cannot be timed, so its state is set directly.
  await setOffline(page, true);
  await page.evaluate(
    (historyStart) => {
      const store = window.futaba.familyDataStore;
      store.setState({
        historyStarts: { ...store.getState().historyStarts, careEvents: historyStart },
      });
    },
    now - 20 * HOUR_MS,
  );
  await openRoute(page, 'History', { date: addDaysToDate(toDateString(now), -3) });
  await capture(page, 'history-gap');
  await openRoute(page, 'FoodsTried');
  await capture(page, 'foodstried-gap');
});

defineScreenshots('nursing', async ({ seedGeneratedFamily, openHome, capture, translate, now }) => {
  const family = await seedGeneratedFamily({ dayCount: 3 });
  const page = await openHome(family.parentIds[0], { now: now + 20 * MINUTE_MS });
  const press = createButtonPresser(page, translate);

  await press('nursing.title');
  await capture(page, 'idle');
  await press('nursing.start.l');
  await page.clock.fastForward(8 * MINUTE_MS);
  await press('nursing.start.r');
  await page.clock.fastForward(3 * MINUTE_MS);
  await capture(page, 'running');
  await press('common.close');
  await capture(page, 'home-running');
  await page.clock.fastForward(2 * HOUR_MS);
  await capture(page, 'home-forgotten');
  await press('nursing.enterTime');
  await capture(page, 'form');
});

defineScreenshots('care-types', async ({ seedGeneratedFamily, openHome, capture, translate }) => {
  const family = await seedGeneratedFamily({ dayCount: 10 });
  const page = await openHome(family.parentIds[0]);
  const press = createButtonPresser(page, translate);
  const { medicineName } = family.documents.careEvents.find(({ type }) => type === 'medicine');

  await press('home.moreTitle');
  for (const type of ['pumping', 'medicine']) {
    const label = translate('pins.pin').replace('{{type}}', translate(`care.types.${type}`));
    await getButton(page, label).click();
  }
  await capture(page, 'more');
  await press('common.close');
  await capture(page, 'home-pinned');

  await openRoute(page, 'NewCareEvent', { childId: 'sora', type: 'food' });
  await capture(page, 'food');
  await press('common.close');
  await openRoute(page, 'NewCareEvent', { childId: 'sora', type: 'medicine' });
  await press('common.save');
  await capture(page, 'medicine-error');
  await getButton(page, medicineName).click();
  await capture(page, 'medicine');
  await setOffline(page, true);
  await capture(page, 'medicine-offline');
});
