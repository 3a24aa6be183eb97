import { MINUTE_MS } from '../../src/constants/time';
import { buildCareEvent, buildTestChild } from '../../test/support/factories';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, getTimelineRows, openRoute, openTab, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';
import { createButtonPresser } from './pressButton';

defineScreenshots(
  'care',
  async ({ seedGeneratedFamily, openHome, capture, translate, language }) => {
    const family = await seedGeneratedFamily({ dayCount: 10 });
    const page = await openHome(family.parentIds[0]);
    const press = createButtonPresser(page, translate);
    await capture(page, 'home');
    await openTab(page, translate('more.title'));
    await capture(page, 'more-tab');
    await openTab(page, translate('home.title'));

    const partnerSleep = family.documents.careEvents.findLast(
      (event) => event.type === 'sleep' && event.endAt && event.loggerId === family.parentIds[1],
    );
    for (const [routeName, params, name] of [
      ['CareEvent', { eventId: partnerSleep.id }, 'partner-event'],
      ['CareEvent', { eventId: 'deleted' }, 'missing-record'],
      ['MoreCare', { childId: 'hana' }, 'more'],
      ['ChildPicker', undefined, 'child-picker'],
      ['ChildForm', { childId: 'sora' }, 'child-edit'],
    ]) {
      await openRoute(page, routeName, params);
      await capture(page, name);
      await press('common.close');
    }
    await press('family.title');
    await capture(page, 'linked');
    await press('common.back');

    await setOffline(page, true);
    await press('care.log.sleep');
    await press('care.log.bottle');
    await capture(page, 'home-offline');
    await getButton(page, translate('common.edit')).click();
    await page.getByLabel(translate('care.fields.amountMl'), { exact: true }).fill('5000');
    await press('common.save');
    await capture(page, 'bottle-error');
    await press('common.close');
    await capture(page, 'discard-dialog');
    await press('form.discard');

    await press('home.stopSleep');
    await capture(page, 'settling');
    await press('common.skip');
    await getTimelineRows(page)
      .filter({ hasText: translate('care.types.sleep') })
      .first()
      .click();
    await capture(page, 'sleep-form');
    await press('common.close');
    await openRoute(page, 'SyncStatus');
    await capture(page, 'sync-offline');
    await press('common.close');

    await openRoute(page, 'ChildPicker');
    await page
      .getByRole('button', { name: new RegExp(`^${family.documents.children[1].name} `) })
      .click();
    await capture(page, 'home-toddler');
    await press('care.log.food');
    await getButton(page, translate('common.edit')).click();
    const foods = { en: 'Egg porridge, Carrot', ja: 'たまごがゆ、にんじん' }[language];
    await page.getByLabel(translate('care.fields.foods'), { exact: true }).fill(foods);
    await page.keyboard.press('Enter');
    await capture(page, 'food-alert');
  },
);

const LONG_TEXTS = {
  en: {
    name: 'Maximiliana Alexandra Featherstonehaugh',
    note: 'Clinic on Friday, so bring the insurance card and the handbook',
  },
  ja: {
    name: 'じゅげむじゅげむごこうのすりきれかいじゃりすいぎょ',
    note: '金曜日は小児科なので、保険証と母子手帳を持っていく',
  },
};

defineScreenshots('care-states', async ({ openHome, capture, translate, language, now }) => {
  const { name, note } = LONG_TEXTS[language];
  const events = [
    { type: 'bottle', amountMl: 140 },
    { type: 'food', foods: ['Omelette'] },
    { type: 'sleep', settleMin: 25, difficulty: 'hard', endAt: now - 10 * MINUTE_MS },
    { type: 'medicine', medicineName: 'Syrup', medicineAmount: '2 ml' },
    { type: 'note', note },
  ];
  const family = await seedTestFamily({
    now,
    records: ({ kenId }) => ({
      children: [
        buildTestChild({ name, solidsStarted: true, allergens: ['egg'] }, now),
        buildTestChild({ id: 'sora', name: 'Sora', archived: true }, now),
      ],
      careEvents: events.map((values, index) =>
        buildCareEvent({ loggerId: kenId, startAt: now - (index + 1) * 25 * MINUTE_MS, ...values }),
      ),
    }),
  });
  const page = await openHome(family.mioId);
  const press = createButtonPresser(page, translate);
  await capture(page, 'long-name');
  await press('handover.expand');
  await page.getByTestId('handover-card').evaluate((card) => card.scrollIntoView());
  await capture(page, 'handover-expanded');

  for (const [routeName, params, captureName] of [
    ['ChildPicker', undefined, 'archived-child'],
    ['CareEvent', { eventId: family.documents.careEvents[1].id }, 'partner-meal'],
  ]) {
    await openRoute(page, routeName, params);
    await capture(page, captureName);
    await press('common.close');
  }

  // The app's forms cannot produce an operation that the rules refuse, so its state is set directly.
  await page.evaluate(
    (operation) =>
      window.futaba.familyDataStore.setState({
        refusedOperations: [operation],
        unreadableOperationCount: 1,
      }),
    {
      id: 'refused',
      kind: 'create',
      collection: 'careEvents',
      fields: { type: 'diaper' },
      updatedAt: now,
    },
  );
  await capture(page, 'sync-refused-toast');
  await press('sync.states.attention');
  await capture(page, 'sync-refused');
});
