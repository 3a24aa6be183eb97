import { getButton, getTimelineRows, openRoute, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';

defineScreenshots(
  'care',
  async ({ seedGeneratedFamily, openHome, capture, translate, language }) => {
    const family = await seedGeneratedFamily({ dayCount: 10 });
    const page = await openHome(family.parentIds[0]);
    const press = (key) =>
      page
        .getByRole('button', { name: translate(key) })
        .last()
        .click();
    await capture(page, 'home');

    const partnerSleep = family.documents.careEvents.findLast(
      (event) => event.type === 'sleep' && event.endAt && event.loggerId === family.parentIds[1],
    );
    for (const [routeName, params, name] of [
      ['CareEvent', { eventId: partnerSleep.id }, 'partner-event'],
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
