import { screen } from '@testing-library/react-native';
import { openRoute, press } from '../../../../../test/support/renderApp';
import { renderCareEvents, toTokyoInstant } from '../../../../../test/support/renderCareEvents';

/** It is 1 June, so the book's June has the totals of one day. */
function listEvents({ kenId }) {
  const getInstant = (time) => toTokyoInstant(`2025-06-01T${time}`);
  return [
    { type: 'sleep', startAt: toTokyoInstant('2025-05-31T21:00'), endAt: getInstant('05:30') },
    { type: 'sleep', startAt: getInstant('09:00'), endAt: getInstant('10:00') },
    { type: 'sleep', startAt: getInstant('09:05'), endAt: getInstant('10:10'), loggerId: kenId },
    // A forgotten timer, and another child's record.
    { type: 'sleep', startAt: toTokyoInstant('2025-05-31T13:00') },
    { type: 'diaper', startAt: getInstant('08:00'), childId: 'sora' },
    { type: 'breast', startAt: getInstant('00:00') },
    { type: 'bottle', startAt: getInstant('06:00'), amountMl: 120 },
    { type: 'bottle', startAt: getInstant('08:30'), amountMl: 80, importId: 'import-1' },
    { type: 'bottle', startAt: getInstant('11:00'), loggerId: 'former-member' },
    { type: 'bottle', startAt: getInstant('12:00'), amountMl: 60, deleted: true },
    { type: 'pumping', startAt: getInstant('12:30'), amountMl: 90 },
    { type: 'diaper', startAt: getInstant('06:10') },
    { type: 'diaper', startAt: getInstant('12:10'), loggerId: kenId },
  ];
}

const EXPECTED_SUMMARY = '4 feeds (200 ml) · 2 diapers · 6 h 40 min asleep';

const renderDay = () => renderCareEvents(listEvents, { now: toTokyoInstant('2025-06-01T13:05') });

describe('a day has 4 feeds, 200 ml, 2 diapers and 400 minutes of sleep', () => {
  test('on Home', async () => {
    await renderDay();
    expect(screen.getByText(EXPECTED_SUMMARY)).toBeOnTheScreen();
  });

  test('in History', async () => {
    await renderDay();
    await openRoute('History');
    for (const label of ['Feeds: 4', 'Bottle milk: 200 ml', 'Diapers: 2', 'Sleep: 6 h 40 min']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('in Patterns', async () => {
    await renderDay();
    await openRoute('Patterns');
    for (const label of [
      `Sun 1 Jun: ${EXPECTED_SUMMARY}`,
      'Feeds: Sun 1 Jun 4',
      'Bottle milk (ml): Sun 1 Jun 200 ml',
      'Diapers: Sun 1 Jun 2',
      'Sleep (hours): Sat 31 May 3 h, Sun 1 Jun 6 h 40 min',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('in the memory book', async () => {
    const { services } = await renderDay();
    await openRoute('MemoryBook', { childId: 'hana' });
    await press('Create PDF');

    const text = services.sharing.sharePdf.mock.lastCall[0].html
      .replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ');
    expect(text).toMatch(/June 2025 .*4 a day .*3 bottles · 200 ml .*6 h 40 min in all .*2 in all/);
  });
});
