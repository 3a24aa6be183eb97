import { screen } from '@testing-library/react-native';
import { openRoute, renderApp } from './renderApp';

/** Renders the app on a section of Health. Hana was born on 2025-02-01 unless `child` says otherwise. */
export async function renderHealth(section, { child, ...options } = {}) {
  const app = await renderApp({ child: { birthDate: '2025-02-01', ...child }, ...options });
  await openRoute('Tabs', { screen: 'Health', params: { section } });
  return app;
}

export function getRows(name) {
  return screen.queryAllByTestId(`${name}-row`);
}
