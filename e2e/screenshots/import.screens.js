import { runWithoutTriggers } from '../../dev/seed/writeFamily';
import {
  buildHuckleberryText,
  generateHuckleberryText,
  getFixturePath,
} from '../../test/support/exportFiles';
import { getButton, openRoute, setOffline, waitForNextPress } from '../support/actions';
import { createTextFile, pickFiles } from '../support/importActions';
import { defineScreenshots } from './capture';

defineScreenshots('import', async ({ seedGeneratedFamily, openHome, capture, translate }) => {
  const family = await seedGeneratedFamily({ dayCount: 2 });
  const page = await openHome(family.parentIds[0]);
  const press = (key) => getButton(page, translate(key)).click();
  const pressImport = () =>
    page.getByRole('button', { name: /^Import [\d,]+ records$|件を取り込む$/ }).click();
  async function pick(files) {
    await waitForNextPress(page);
    await pickFiles(page, files, translate('import.chooseFiles'));
  }

  await openRoute(page, 'Import');
  await capture(page, 'pick');
  await pick(createTextFile('list.txt', 'Milk, eggs'));
  await capture(page, 'unknown-format');
  await pick(createTextFile('saved.csv', buildHuckleberryText('Bath,3/4/2024 9:00')));
  await capture(page, 'ambiguous-date');
  await pick(createTextFile('empty.csv', buildHuckleberryText('Growth,2024-04-03 09:00,,,48kg')));
  await capture(page, 'no-records');
  await press('import.chooseAgain');

  await pick(getFixturePath('piyolog-ios-monthly.txt'));
  await capture(page, 'preview');
  await page.getByTestId('skipped-row').scrollIntoViewIfNeeded();
  await capture(page, 'preview-end');
  await setOffline(page, true);
  await pressImport();
  await capture(page, 'failed-offline');
  await setOffline(page, false);

  await runWithoutTriggers(async () => {
    await press('import.resume');
    await getButton(page, translate('import.done')).waitFor({ timeout: 60_000 });
    await capture(page, 'summary');
    await press('import.importMore');

    await pick(createTextFile('huckleberry.csv', generateHuckleberryText(1000)));
    await page.route('**/addImportRecords', () => {});
    await page.route('**/addImportRecords', (route) => route.continue(), { times: 1 });
    await pressImport();
    await page.getByText('40%').waitFor({ timeout: 60_000 });
  });
  await capture(page, 'uploading');
  await press('import.pause');
  await capture(page, 'paused');
  await press('import.chooseAgain');
  await page.getByTestId('import-row').last().scrollIntoViewIfNeeded();
  await capture(page, 'history');
  await page.getByText(translate('import.undo'), { exact: true }).last().click();
  await capture(page, 'undo-dialog');
});
