import { screen } from '@testing-library/react-native';
import { buildCareEvent } from './factories';
import { NOW, renderApp } from './renderApp';

/** Returns the instant of a `yyyy-MM-ddTHH:mm` in Tokyo. */
export const toTokyoInstant = (localTime) => Date.parse(`${localTime}+09:00`);

export const queryTimelineRows = () => screen.queryAllByTestId('care-event-row');

/**
 * Renders the app with care events, which are Mio's unless they have a `loggerId`. `events` is a
 * list, or a function from `{ mioId, kenId }` to one. Their ids are `careEvents-<index>`.
 */
export function renderCareEvents(events, options) {
  const records = (ids) => ({
    careEvents: (typeof events === 'function' ? events(ids) : events).map((values) =>
      buildCareEvent({ loggerId: ids.mioId, ...values }),
    ),
  });
  return renderApp({ records, ...options });
}

/** Moves the listener's cursor past the old records, so that only the backfill delivers them. */
export const RECENT_EVENT = { type: 'bath', startAt: NOW };

/** Returns a `prepare` option that holds back the records older than 35 days, and their release. */
export function createBackfillGate() {
  let releaseBackfill;
  const released = new Promise((resolve) => {
    releaseBackfill = resolve;
  });

  function prepare({ server }) {
    const { fetchOlderPage } = server.remote;
    server.remote.fetchOlderPage = (...args) => released.then(() => fetchOlderPage(...args));
  }

  return { prepare, releaseBackfill };
}
