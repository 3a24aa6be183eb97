import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { applyChange } from './renderApp';

export function getRows(testId) {
  return screen.queryAllByTestId(testId);
}

/** Stores a record on the server, as the partner's phone or a function would. */
export function putRecord({ server, family }, collection, record) {
  const syncFields = { familyId: family.id, deleted: false, updatedAt: Date.now() };
  return applyChange(() => server.put(collection, { ...syncFields, ...record }));
}

/** Calls the listeners that the preset's mock of AppState has recorded. */
export function setAppState(appState) {
  return applyChange(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}
