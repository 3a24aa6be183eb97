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

const records = {
  illnessEntries: [buildIllnessEntry(NOW, { id: 'entry' })],
  growthEntries: [buildGrowthEntry('2025-06-09', { id: 'entry', weightKg: 5 })],
};

test("a screen reader speaks the field's error last", async () => {
  await renderApp();
  await openRoute('GrowthEntry', { childId: 'hana' });
  await typeText('Weight', '99');
  await press('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Weight must be a number from 1 to 35 kg.',
  );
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
