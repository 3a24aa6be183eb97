import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakePushService } from '../../../../../dev/fakePushService';
import { buildTestChild } from '../../../../../test/support/factories';
import { buildVaccineRecord } from '../../../../../test/support/healthFactories';
import { applyChange, openRoute, press, renderApp } from '../../../../../test/support/renderApp';
import { renderHealth } from '../../../../../test/support/renderHealth';
import { usePreferencesStore } from '../../../../stores/preferencesStore';

const BANNER_TEXT = 'Reminders are off for Futaba in your phone’s settings.';

/** Hana's first doses are due on 2025-07-02. */
const child = { birthDate: '2025-05-01' };

const listDates = (push) => push.scheduled.map(({ id }) => id.slice(-10));

async function renderWithPermission(options) {
  const push = createFakePushService({ permissionStatus: 'granted' });
  return { push, ...(await renderApp({ child, push, ...options })) };
}

function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return applyChange(() => listeners.forEach(([, listener]) => listener('active')));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('permission', () => {
  test('is first requested on the Vaccines tab, and the token is stored', async () => {
    const { services, server, family } = await renderHealth('growth', { child });
    expect(services.push.registerCount).toBe(0);
    await press('Vaccines', 'tab');
    expect(server.find('users', family.mioId).pushToken).toBe('fake-push-token');
    expect(listDates(services.push)).toContain('2025-07-02');
  });

  test.each(['growth', 'vaccines', 'illness'])(
    'a denial shows the banner in %s',
    async (section) => {
      const push = createFakePushService({ permissionStatus: 'denied' });
      await renderHealth(section, { child, push });
      expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
      expect(push.scheduled).toEqual([]);
    },
  );

  test('granting it in the system settings removes the banner and schedules', async () => {
    const push = createFakePushService({ promptAnswer: 'denied' });
    await renderHealth('vaccines', { child, push });
    await press('Turn on');
    expect(push.openSettingsCount).toBe(1);

    push.permissionStatus = 'granted';
    await returnToForeground();
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(listDates(push)).toContain('2025-07-02');
  });

  test('a dismissed prompt returns only through the banner', async () => {
    const push = createFakePushService({ promptAnswer: 'undetermined' });
    await renderHealth('vaccines', { child, push });
    await press('Growth', 'tab');
    await press('Vaccines', 'tab');
    expect(push.registerCount).toBe(1);
    await press('Turn on');
    expect(push.registerCount).toBe(2);
  });

  test('is not requested while both reminders are off', async () => {
    const preferences = {
      isVaccineAdvanceReminderEnabled: false,
      isVaccineDueReminderEnabled: false,
    };
    const { services } = await renderHealth('vaccines', { child, preferences });
    expect(services.push.registerCount).toBe(0);
  });
});

describe('scheduling', () => {
  test('a reminder names the child and the doses', async () => {
    const { push } = await renderWithPermission();
    expect(push.scheduled[0]).toMatchObject({
      at: Date.parse('2025-06-25T09:00+09:00'),
      title: 'Vaccines due in a week',
      body: 'Hana, 2 Jul: Hepatitis B dose 1, Rotavirus dose 1, Pneumococcal dose 1, 5-in-1 dose 1',
    });
  });

  test('the partner’s record reschedules', async () => {
    const { push, server } = await renderWithPermission();
    const record = buildVaccineRecord('hepb', 1, '2025-06-10', { id: 'dose', updatedAt: 1 });
    await applyChange(() => server.put('vaccineRecords', record));
    expect(listDates(push).slice(0, 4)).toEqual([
      '2025-06-25',
      '2025-07-01',
      '2025-07-02',
      '2025-07-08',
    ]);
  });

  test('a changed birth date replaces the reminders', async () => {
    const { push, server } = await renderWithPermission();
    await applyChange(() => server.update('children', 'hana', { birthDate: '2025-05-03' }));
    expect(listDates(push).slice(0, 2)).toEqual(['2025-06-27', '2025-07-04']);
  });

  test('archiving the child cancels them', async () => {
    const { push, server } = await renderWithPermission();
    await applyChange(() => server.update('children', 'hana', { archived: true }));
    expect(push.scheduled).toEqual([]);
  });

  test.each([
    ['isVaccineAdvanceReminderEnabled', 'Vaccines due today'],
    ['isVaccineDueReminderEnabled', 'Vaccines due in a week'],
  ])('turning %s off leaves only "%s"', async (preference, expectedTitle) => {
    const { push } = await renderWithPermission();
    await applyChange(() => usePreferencesStore.setState({ [preference]: false }));
    expect([...new Set(push.scheduled.map(({ title }) => title))]).toEqual([expectedTitle]);
  });

  test('a change of language rewrites them', async () => {
    const { push } = await renderWithPermission();
    await applyChange(() => usePreferencesStore.setState({ language: 'ja' }));
    expect(push.scheduled[0].title).toBe('予防接種の予定日まであと1週間');
  });

  test('logging care does not reschedule', async () => {
    const { push } = await renderWithPermission();
    const cancelAll = jest.spyOn(push, 'cancelAll');
    await press(/^Log diaper/);
    expect(cancelAll).not.toHaveBeenCalled();
  });

  test.each([
    ['signing out', { uid: null }],
    ['leaving the family', { familyId: null }],
  ])('a reschedule in flight adds nothing after %s', async (_name, change) => {
    const { push, setEnvironment } = await renderWithPermission();
    const { schedule } = push;
    let finishSchedule;
    push.schedule = jest.fn((notification) =>
      new Promise((resolve) => (finishSchedule = resolve)).then(() => schedule(notification)),
    );
    await returnToForeground();

    await setEnvironment(change);
    await applyChange(finishSchedule);

    expect(push.schedule).toHaveBeenCalledTimes(1);
    expect(push.scheduled).toEqual([]);
  });
});

test('a tapped reminder opens its child’s Vaccines tab, also from a sheet', async () => {
  const children = [
    buildTestChild(child),
    buildTestChild({ id: 'sora', name: 'Sora', birthDate: '2022-06-20' }),
  ];
  const { push } = await renderWithPermission({ records: { children } });
  await openRoute('ChildPicker');
  await applyChange(() => push.open(push.scheduled.find(({ body }) => /^Sora/.test(body)).data));
  expect(screen.getByRole('tab', { name: 'Vaccines', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sora, switch child' })).toBeOnTheScreen();
});
