import { resolve } from 'node:path';
import { addMonthsToDate, toDateString } from '../../src/utils/dates';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import {
  getButton,
  openRoute,
  openTab,
  pickDate,
  setOffline,
  waitForNextPress,
} from '../support/actions';
import { captureSharedFile, printToPdf } from '../support/pdf';
import { defineScreenshots, SCREENSHOT_DIRECTORY } from './capture';

function createActions(page, translate) {
  return {
    press: (key) => getButton(page, translate(key)).last().click(),
    fill: (key, text) => page.getByLabel(translate(key), { exact: true }).fill(text),
    openSection: (section) => openTab(page, translate(`health.sections.${section}`)),
    scrollTo: (locator) => locator.evaluate((element) => element.scrollIntoView()),
  };
}

defineScreenshots('health', async (context) => {
  const { seedGeneratedFamily, openHome, capture, translate, browser, language } = context;
  const family = await seedGeneratedFamily({ dayCount: 90 });
  const page = await openHome(family.parentIds[0]);
  const { press, openSection, scrollTo } = createActions(page, translate);

  await openTab(page, translate('health.title'));
  await capture(page, 'growth');
  await page.getByTestId('growth-entry-row').first().click();
  await capture(page, 'growth-edit');
  await press('common.close');

  await openSection('vaccines');
  await capture(page, 'vaccines');
  await page
    .getByRole('button')
    .filter({ hasText: translate('health.vaccines.record') })
    .first()
    .click();
  await capture(page, 'visit');
  await press('health.visit.saveAndContinue');
  await capture(page, 'visit-saved');
  await press('common.close');
  await scrollTo(page.getByText(translate('health.vaccines.groups.given'), { exact: true }));
  await capture(page, 'vaccines-given');
  await page.getByTestId('given-vaccine-row').first().click();
  await capture(page, 'series');
  await page.getByTestId('given-dose-row').first().click();
  await capture(page, 'dose');
  await press('common.close');
  await waitForNextPress(page);
  await press('common.close');
  await openRoute(page, 'VaccineSelection', { childId: 'hana' });
  await capture(page, 'selection');
  await press('common.close');

  await openSection('illness');
  await capture(page, 'illness');
  await page.getByTestId('illness-entry-row').first().click();
  await capture(page, 'illness-edit');
  await press('common.close');

  await openRoute(page, 'ChildPicker');
  await page
    .getByRole('dialog')
    .getByText(family.documents.children[1].name, { exact: true })
    .click();
  await capture(page, 'illness-earlier');
  await page.getByTestId('illness-episode-row').first().click();
  await capture(page, 'episode');
  await press('common.back');
  await openSection('growth');
  await capture(page, 'growth-toddler');

  await press('health.export.button');
  await page.getByRole('radio', { name: translate('health.export.presets.all') }).click();
  await capture(page, 'export');
  const { text } = await captureSharedFile(page, () => press('health.export.share'));
  await printToPdf(browser, text, resolve(SCREENSHOT_DIRECTORY, `health-${language}.pdf`));
});

defineScreenshots('health-states', async ({ openHome, capture, translate, now }) => {
  const birthDate = addMonthsToDate(toDateString(now), -10);
  const family = await seedTestFamily({ now, child: { birthDate } });
  const page = await openHome(family.mioId, { path: '/?notifications=denied' });
  const { press, fill, openSection, scrollTo } = createActions(page, translate);

  await openTab(page, translate('health.title'));
  await capture(page, 'growth-empty');
  await setOffline(page, true);
  await press('health.growth.add');
  await fill('health.growth.fields.weight', '8180');
  await press('common.save');
  await capture(page, 'growth-error');
  await fill('health.growth.fields.weight', '8.18');
  await press('common.save');
  await scrollTo(page.getByTestId('growth-entry-row'));
  await capture(page, 'growth-offline');

  await openSection('vaccines');
  await capture(page, 'vaccines-empty');
  await scrollTo(page.getByText(translate('health.vaccines.groups.expired'), { exact: true }));
  await capture(page, 'vaccines-expired');
  await openRoute(page, 'VaccineVisit', { childId: 'hana' });
  await press('common.save');
  await capture(page, 'visit-error');
  await press('common.close');
  await openRoute(page, 'VaccineVisit', { childId: 'hana', vaccineCode: 'pcv', doseNo: 1 });
  await press('common.save');
  await scrollTo(page.getByText(translate('health.vaccines.groups.consultDoctor')));
  await capture(page, 'vaccines-late-start');

  await openSection('illness');
  await capture(page, 'illness-empty');
  await press('health.illness.add');
  await press('common.save');
  await capture(page, 'illness-error');
  await fill('health.illness.temperature', '38.4');
  await press('common.save');
  await capture(page, 'illness-offline');

  await press('health.export.button');
  await pickDate(page, translate('health.export.lastDate'), birthDate);
  await press('health.export.share');
  await capture(page, 'export-error');
});
