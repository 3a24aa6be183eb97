import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { buildThankYou } from '../../test/support/balanceFactories';
import { buildCareEvent } from '../../test/support/factories';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, openRoute, openTab, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';

const HANDOVER_TEXTS = {
  en: { medicine: 'Cough syrup', note: 'Runny nose since the morning', thanks: 'Sleep well!' },
  ja: { medicine: 'せき止めシロップ', note: '朝から鼻水が出ています', thanks: 'ゆっくり寝てね' },
};

function createControls(page, { capture, translate }) {
  const press = (key) => getButton(page, translate(key)).last().click();
  return {
    press,
    fill: (key, text) =>
      page.getByRole('textbox', { name: translate(key), exact: true }).fill(text),
    async captureScrolled(name, distance) {
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, distance);
      await capture(page, name);
    },
    async captureRoute(name, routeName, params, exitKey = 'common.close') {
      await openRoute(page, routeName, params);
      await capture(page, name);
      await press(exitKey);
    },
    async captureFormError(name, submitKey) {
      await press(submitKey);
      await capture(page, name);
      await press('common.close');
      await press('form.discard');
    },
  };
}

defineScreenshots('balance', async (context) => {
  const { seedGeneratedFamily, openHome, capture, translate } = context;
  const { parentIds, documents } = await seedGeneratedFamily({ dayCount: 20 });
  const page = await openHome(parentIds[0]);
  const { press, fill, captureScrolled, captureRoute, captureFormError } = createControls(
    page,
    context,
  );
  const findId = (collection, field, index) =>
    documents[collection].findLast((record) => record[field] === parentIds[index]).id;

  await openTab(page, translate('balance.title'));
  await capture(page, 'day');
  await openTab(page, translate('balance.units.week'));
  await press('balance.earlier.week');
  await captureScrolled('week-middle', 450);
  await captureScrolled('week-end', 2000);
  await page.getByRole('button', { name: translate('balance.power.title') }).click();
  await capture(page, 'team-power');
  await press('common.close');
  await openRoute(page, 'ThankYou');
  await capture(page, 'thank-form');
  await fill('thanks.note', translate('thanks.suggestions.always').repeat(26));
  await captureFormError('thank-error', 'thanks.send');
  await captureRoute('thank-yous', 'ThankYous', undefined, 'common.back');

  await openTab(page, translate('chores.title'));
  await capture(page, 'chores');
  await captureScrolled('chores-history', 500);
  await openRoute(page, 'ChoreLog', { choreTypeId: 'laundry' });
  await capture(page, 'chore-new');
  await fill('chores.fields.minutes', '601');
  await captureFormError('chore-error', 'chores.submit');
  await captureRoute('chore-edit', 'ChoreLog', { logId: findId('choreLogs', 'loggerId', 0) });
  await captureRoute('chore-partner', 'ChoreLog', { logId: findId('choreLogs', 'loggerId', 1) });
  await captureRoute('chore-type', 'ChoreType', { choreTypeId: 'daycarePrep' });
  await captureRoute('chore-types', 'ChoreTypes', undefined, 'common.back');

  await openRoute(page, 'Points');
  await capture(page, 'points');
  await page
    .getByRole('button', { name: translate('rewards.redeem') })
    .first()
    .click();
  await capture(page, 'redeem-dialog');
  await press('common.cancel');
  await captureScrolled('ledger', 550);
  await captureRoute('reward-partner', 'Reward', { rewardId: findId('rewards', 'createdBy', 1) });
  await openRoute(page, 'Reward', { rewardId: findId('rewards', 'createdBy', 0) });
  await fill('rewards.fields.cost', '0');
  await captureFormError('reward-error', 'common.save');
  await press('common.back');

  await setOffline(page, true);
  await openRoute(page, 'ChoreLog', { choreTypeId: 'dishes' });
  await press('chores.submit');
  await captureScrolled('chores-offline', -250);
  await openTab(page, translate('balance.title'));
  await capture(page, 'offline');
  await captureRoute('points-offline', 'Points', undefined, 'common.back');
});

defineScreenshots('balance-empty', async (context) => {
  const { openHome, capture, translate, now } = context;
  const family = await seedTestFamily({ now, hasPartner: false });
  const page = await openHome(family.mioId);
  const { captureScrolled, captureRoute } = createControls(page, context);

  await openTab(page, translate('chores.title'));
  await captureScrolled('chores', 500);
  await openTab(page, translate('balance.title'));
  await capture(page, 'no-partner');
  await captureRoute('points', 'Points', undefined, 'common.back');
  await captureRoute('thank-yous', 'ThankYous', undefined, 'common.back');
});

defineScreenshots('handover', async (context) => {
  const { openHome, capture, translate, language, now } = context;
  const texts = HANDOVER_TEXTS[language];
  const events = [
    { type: 'bottle', amountMl: 120, startAt: now - 4 * HOUR_MS },
    { type: 'medicine', medicineName: texts.medicine, medicineAmount: '2 ml', startAt: now - 3 * HOUR_MS },
    { type: 'sleep', settleMin: 25, difficulty: 'hard', startAt: now - 2 * HOUR_MS, endAt: now - HOUR_MS },
    { type: 'bottle', amountMl: 140, startAt: now - 50 * MINUTE_MS },
    { type: 'diaper', diaper: 'dirty', note: texts.note, startAt: now - 20 * MINUTE_MS },
  ]; // prettier-ignore
  const family = await seedTestFamily({
    now,
    records: ({ mioId, kenId }) => ({
      careEvents: events.map((values) => buildCareEvent({ loggerId: kenId, ...values })),
      thankYous: [buildThankYou({ fromId: kenId, toId: mioId, note: texts.thanks, at: now })],
    }),
  });
  const page = await openHome(family.mioId);
  const { captureScrolled, captureRoute } = createControls(page, context);

  await capture(page, 'thank-you-arrival');
  await captureRoute('partner-event', 'CareEvent', { eventId: 'careEvents-2' });
  await captureScrolled('card', 300);
  await openTab(page, translate('balance.title'));
  await capture(page, 'unread-thank-you');
  await captureRoute('new-thank-you', 'ThankYous', undefined, 'common.back');
});
