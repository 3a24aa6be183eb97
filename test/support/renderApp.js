import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useDialogStore } from '../../src/stores/dialogStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { buildTestFamily } from './factories';
import { createMemoryServer } from './memoryServer';
import { createMemoryServices } from './memoryServices';

/** The clock of screen tests: Tuesday 10 June 2025, 13:05 in Tokyo. */
export const NOW = Date.parse('2025-06-10T13:05:00+09:00');

/** Longer than the double-press window and the screen transitions. */
const SETTLE_MS = 600;

/** Advances the fake clock, with the timers and promises that fall due. */
export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a change that comes from outside the screens, such as a server write. */
export async function applyChange(change) {
  await act(async () => {
    await change();
  });
  await advanceTime();
}

/** Moves the clock without running the timers in between, as a locked phone does. */
export function jumpToTime(instant) {
  jest.setSystemTime(instant);
  return advanceTime(1000);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Sets a date or time field to a local `yyyy-MM-ddTHH:mm`. */
export async function pickDate(label, localTime) {
  const findPicker = () =>
    screen.UNSAFE_queryAllByType('DatePicker').find((node) => node.props.label === label);
  if (!findPicker()) {
    await press(new RegExp(`^${label}: `));
  }
  await applyChange(() => findPicker().props.onChange(new Date(localTime)));
}

export function openRoute(name, params) {
  return applyChange(() => navigationRef.navigate(name, params));
}

/**
 * Renders the whole app on an in-memory server and storage, with a fake clock, signed in as Mio.
 * Options that are not named here go to `buildTestFamily`. `environment` overrides the initial `uid`,
 * `familyId` or `isConnected`. `prepare({ server, services })` runs before the app starts.
 */
export async function renderApp({
  now = NOW,
  family: givenFamily,
  environment: environmentOverrides,
  preferences,
  storage,
  push,
  prepare,
  ...familyOptions
} = {}) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  usePreferencesStore.setState({ ...usePreferencesStore.getInitialState(), ...preferences });
  useDialogStore.setState({ request: null });

  const family = givenFamily ?? buildTestFamily({ now, ...familyOptions });
  const server = createMemoryServer(family.documents);
  const initialEnvironment = {
    uid: family.parentIds[0],
    familyId: family.id,
    isConnected: true,
    ...environmentOverrides,
  };
  const { services, environment } = createMemoryServices({
    server,
    initialEnvironment,
    storage,
    push,
  });
  prepare?.({ server, services });

  render(<App services={services} />);
  await advanceTime();
  await advanceTime();

  return {
    family,
    server,
    services,
    setEnvironment: (changes) => applyChange(() => environment.setState(changes)),

    /** Quits the app and starts it again on the same storage. */
    async restartApp() {
      screen.unmount();
      await advanceTime();
      render(<App services={services} />);
      await advanceTime();
      await advanceTime();
    },
  };
}
