import { resolve } from 'node:path';
import { drawMemoryPhoto } from '../../dev/seed/drawMemoryPhoto';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, openRoute, setOffline } from '../support/actions';
import { choosePhoto, getMemoryCards } from '../support/memoryPhotos';
import { captureSharedFile, printToPdf } from '../support/pdf';
import { waitUntilBackfilled } from '../support/fixtures';
import { defineScreenshots, SCREENSHOT_DIRECTORY } from './capture';

const waitForPhoto = (scope) => scope.locator('img').first().waitFor({ state: 'attached' });

async function captureEmptyStates({ openHome, capture, translate, now }) {
  const family = await seedTestFamily({ now });
  const page = await openHome(family.mioId);
  await waitUntilBackfilled(page);
  await openRoute(page, 'Memories');
  await capture(page, 'empty');
  await getButton(page, translate('memoryBook.title')).click();
  await getButton(page, translate('memoryBook.create')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'book-empty');
  await page.context().close();
}

async function captureForm(page, { capture, translate, press }) {
  const chooseButtonName = translate('memories.photoSources.library');
  await press('common.add');
  await capture(page, 'form');
  await press('common.save');
  await choosePhoto(page, Buffer.from('not an image'), chooseButtonName);
  await page.getByText(translate('errors.photoUnreadable')).scrollIntoViewIfNeeded();
  await capture(page, 'form-errors');

  await press('memories.firsts.roll');
  await choosePhoto(page, Buffer.from(drawMemoryPhoto('blanket'), 'base64'), chooseButtonName);
  await getButton(page, translate('memories.removePhoto')).scrollIntoViewIfNeeded();
  await capture(page, 'form-photo');
  await press('common.save');
  await capture(page, 'pending');
  await getMemoryCards(page).first().click();
  await capture(page, 'own');
  await press('common.edit');
  await capture(page, 'edit');
  await press('common.close');
}

defineScreenshots('memory', async (tools) => {
  const { seedGeneratedFamily, openHome, capture, translate, browser, language } = tools;
  await captureEmptyStates(tools);

  const family = await seedGeneratedFamily({ dayCount: 70 });
  const page = await openHome(family.parentIds[0]);
  const press = (key) => getButton(page, translate(key)).last().click();
  await waitUntilBackfilled(page);
  await openRoute(page, 'Memories');
  await waitForPhoto(getMemoryCards(page));
  await capture(page, 'timeline');

  const partnerMemory = family.documents.memories.find(
    ({ createdBy, photoUri }) => photoUri && createdBy === family.parentIds[1],
  );
  await openRoute(page, 'Memory', { memoryId: partnerMemory.id });
  await waitForPhoto(page.getByRole('dialog'));
  await capture(page, 'partner');
  await press('common.close');

  await setOffline(page, true);
  await captureForm(page, { capture, translate, press });
  await openRoute(page, 'Memory', {
    memoryId: family.documents.memories.findLast(({ photoUri }) => photoUri).id,
  });
  await capture(page, 'photo-offline');
  await press('common.close');
  await setOffline(page, false);

  await press('memoryBook.title');
  await capture(page, 'book');
  await page.getByRole('button', { name: `${translate('memoryBook.firstMonth')}: ` }).click();
  await capture(page, 'book-months');
  const { text } = await captureSharedFile(page, () => press('memoryBook.create'));
  await printToPdf(browser, text, resolve(SCREENSHOT_DIRECTORY, `memory-book-${language}.pdf`));

  // Delayed file reads hold the export at its first photo, and then report every photo as missing.
  await page.evaluate(() => {
    const delay = new Promise((resolveDelay) => (window.endDelay = resolveDelay));
    window.futaba.services.files.getUri = () => delay.then(() => null);
  });
  await press('memoryBook.create');
  await capture(page, 'book-progress');
  await page.evaluate(() => window.endDelay());
  await page.getByRole('alertdialog').waitFor();
  await capture(page, 'book-missing-photos');
});
