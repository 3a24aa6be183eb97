import { DAY_MS } from '../../src/constants/time';
import { buildCareEvent } from '../../test/support/factories';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, openRoute, setOffline } from '../support/actions';
import { waitUntilBackfilled } from '../support/fixtures';
import { defineScreenshots } from './capture';

async function captureLongHistory({ openHome, capture, translate, now }) {
  const records = ({ mioId: loggerId }) => ({
    careEvents: Array.from({ length: 30 }, (_, index) =>
      buildCareEvent({ type: 'bath', loggerId, startAt: now - index * 28 * DAY_MS }),
    ),
  });
  const family = await seedTestFamily({ now, records });
  const page = await openHome(family.mioId);
  await waitUntilBackfilled(page);
  await openRoute(page, 'Export');
  await page
    .getByRole('button', { name: translate('export.contents.records') })
    .first()
    .click();
  await page.getByText(translate('export.created')).waitFor();
  await capture(page, 'parts');
  await page.context().close();
}

defineScreenshots('export', async (tools) => {
  const { seedGeneratedFamily, openHome, capture, translate } = tools;
  await captureLongHistory(tools);

  const family = await seedGeneratedFamily({ dayCount: 20 });
  const page = await openHome(family.parentIds[0]);
  const pressOption = (key) =>
    page
      .getByRole('button', { name: translate(key) })
      .last()
      .click();

  await openRoute(page, 'Export');
  await page.getByText(translate('export.privacy')).waitFor();
  await page.getByText(translate('sync.historyGap')).waitFor({ state: 'hidden' });
  await capture(page, 'options');

  await setOffline(page, true);
  await capture(page, 'offline');
  await pressOption('export.contents.photos');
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
  await pressOption('export.contents.photos');
  await capture(page, 'progress');
});
