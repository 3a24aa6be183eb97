import { getButton, openRoute, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';

defineScreenshots('export', async ({ seedGeneratedFamily, openHome, capture, translate }) => {
  const family = await seedGeneratedFamily({ dayCount: 20 });
  const page = await openHome(family.parentIds[0]);
  const pressOption = (key) => page.getByRole('button', { name: translate(key) }).click();

  await openRoute(page, 'Export');
  await page.getByText(translate('export.privacy')).waitFor();
  await page.getByText(translate('sync.historyGap')).waitFor({ state: 'hidden' });
  await capture(page, 'options');

  await setOffline(page, true);
  await capture(page, 'offline');
  await pressOption('export.all');
  await getButton(page, translate('export.partialConfirm')).waitFor();
  await capture(page, 'partial-dialog');
  await getButton(page, translate('export.partialCancel')).click();
  await setOffline(page, false);

  await page.evaluate(() => {
    const { sharing, files } = window.futaba.services;
    sharing.shareText = () => Promise.reject(new Error('No space left on device.'));
    files.readBase64 = () => new Promise(() => {});
  });
  await pressOption('export.tables.careEvents.title');
  await page.getByRole('alert').waitFor();
  await capture(page, 'failed');
  await pressOption('export.all');
  await capture(page, 'progress');
});
