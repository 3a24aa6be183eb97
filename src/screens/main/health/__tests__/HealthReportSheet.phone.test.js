import { screen } from '@testing-library/react-native';
import { buildIllnessEntry, buildMedicineDose } from '../../../../../test/support/healthFactories';
import {
  applyChange,
  NOW,
  openRoute,
  pickDate,
  press,
} from '../../../../../test/support/renderApp';
import { renderHealth } from '../../../../../test/support/renderHealth';
import { DAY_MS } from '../../../../constants/time';

const records = ({ kenId: loggerId }) => ({
  illnessEntries: [
    buildIllnessEntry(NOW - DAY_MS, { note: 'Own entry' }),
    buildIllnessEntry(NOW - DAY_MS, { note: 'Sibling entry', childId: 'sora' }),
  ],
  careEvents: [
    buildMedicineDose(NOW - DAY_MS, { loggerId }),
    buildMedicineDose(NOW - DAY_MS, { loggerId, medicineName: 'Sibling drops', childId: 'sora' }),
    buildMedicineDose(NOW - 100 * DAY_MS, { loggerId, medicineName: 'Old ointment' }),
  ],
});

async function openSheet(options) {
  const app = await renderHealth('growth', { records, ...options });
  await press('PDF');
  return { ...app, sharePdf: app.services.sharing.sharePdf };
}

test('the default is the selected child’s last month, with medicine doses', async () => {
  const { sharePdf } = await openSheet();
  await press('Share PDF');
  const [[{ html, fileName }]] = sharePdf.mock.calls;
  expect(fileName).toBe('Health_record-Hana-2025-05-10-2025-06-10.pdf');
  expect(html).toMatch(/Own entry/);
  expect(html).toMatch(/Cold syrup · 2 ml/);
  expect(html).not.toMatch(/Sibling|Old ointment/);
});

test('a longer period reads older doses from the cache while offline', async () => {
  const { sharePdf, setEnvironment } = await openSheet();
  await setEnvironment({ isConnected: false });
  await press('Since birth', 'radio');
  await press('Share PDF');
  expect(sharePdf.mock.calls[0][0].html).toContain('Old ointment');
});

test('history that has not arrived is stated in the sheet and the PDF', async () => {
  const prepare = ({ server }) => {
    server.remote.fetchOlderPage = () => new Promise(() => {});
  };
  const { sharePdf } = await openSheet({ prepare });
  await press('Since birth', 'radio');
  expect(screen.getByText(/still downloading/)).toBeOnTheScreen();
  await press('Share PDF');
  expect(sharePdf.mock.calls[0][0].html).toContain('medicine doses may be missing');
});

test('a period that ends before it starts is refused', async () => {
  const { sharePdf } = await openSheet();
  await pickDate('To', '2025-05-01T12:00');
  await press('Share PDF');
  expect(screen.getByText('The period can’t end before it starts.')).toBeOnTheScreen();
  expect(sharePdf).not.toHaveBeenCalled();
});

test('a failure to print shows a message and keeps the sheet open', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { sharePdf } = await openSheet();
  sharePdf.mockRejectedValue(new Error('The printer failed.'));
  await press('Share PDF');
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('sharing that ends after the sheet was closed closes no other screen', async () => {
  const { sharePdf } = await openSheet();
  let finishSharing;
  sharePdf.mockReturnValue(new Promise((resolve) => (finishSharing = resolve)));
  await press('Share PDF');
  await press('Close');
  await openRoute('IllnessEntry', { childId: 'hana' });
  await applyChange(finishSharing);
  expect(screen.getByRole('heading', { name: 'Illness entry' })).toBeOnTheScreen();
});

test('sharing that ends while the discard dialog is open closes the dialog too', async () => {
  const { sharePdf } = await openSheet();
  let finishSharing;
  sharePdf.mockReturnValue(new Promise((resolve) => (finishSharing = resolve)));
  await pickDate('To', '2025-06-05T12:00');
  await press('Share PDF');
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await applyChange(finishSharing);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
