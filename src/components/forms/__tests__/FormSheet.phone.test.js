import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildGrowthEntry, buildIllnessEntry } from '../../../../test/support/healthFactories';
import {
  applyChange,
  NOW,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';
import { renderCareEvents } from '../../../../test/support/renderCareEvents';
import { HOUR_MS } from '../../../constants/time';

const records = {
  illnessEntries: [buildIllnessEntry(NOW, { id: 'entry' })],
  growthEntries: [buildGrowthEntry('2025-06-09', { id: 'entry', weightKg: 5 })],
};

describe('a screen reader', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

  beforeEach(async () => {
    await renderApp();
    await openRoute('GrowthEntry', { childId: 'hana' });
    await typeText('Weight', '99');
    announce.mockClear();
    await press('Save');
  });

  test("speaks a field's error without interrupting another", () => {
    expect(announce).toHaveBeenCalledWith('Weight must be a number from 1 to 35 kg.', {
      queue: true,
    });
  });

  test('speaks again when a second Save fails', async () => {
    announce.mockClear();
    await press('Save');
    expect(announce).toHaveBeenCalledWith('Check the fields marked in red.', { queue: true });
  });
});

test.each([
  ['IllnessEntry', 'illnessEntries', 'Temperature', '39.4'],
  ['GrowthEntry', 'growthEntries', 'Height', '58'],
])(
  '%s keeps its input when the partner has deleted the record',
  async (route, name, label, text) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { server } = await renderApp({ records });
    await openRoute(route, { childId: 'hana', entryId: 'entry' });
    await typeText(label, text);
    await applyChange(() => server.update(name, 'entry', { deleted: true }));
    await press('Save');
    expect(screen.getByText('This record was deleted on another phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test('the sleep-end form stays open when the partner has deleted the sleep', async () => {
  const { server } = await renderCareEvents(({ kenId }) => [
    { id: 'sleep', type: 'sleep', loggerId: kenId, startAt: NOW - 15 * HOUR_MS },
  ]);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openRoute('SleepEnd', { eventId: 'sleep' });
  await press('8 h');
  await applyChange(() => server.update('careEvents', 'sleep', { deleted: true }));
  await press('Save');
  expect(screen.getByText('This record was deleted on another phone.')).toBeOnTheScreen();
});
