import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../../../../../test/support/renderApp';
import { queryTimelineRows } from '../../../../../test/support/renderCareEvents';

const queryButton = (name) => screen.queryByRole('button', { name });

test('the extra types are not on Home until they are pinned', async () => {
  await renderApp();
  expect(queryButton(/^(Log (pumping|medicine|potty)|Write a note)/)).toBeNull();
});

test.each([
  ['pumping', '90 ml', 'button', { amountMl: 90 }],
  ['potty', 'Pee', 'radio', { diaper: 'wet' }],
])('one tap logs %s, and Edit adds its detail', async (type, choice, role, fields) => {
  const { server } = await renderApp();
  await press('More care');
  await press(`Log ${type}`);
  await press('Edit');
  await press(choice, role);
  await press('Save');
  expect(server.list('careEvents')).toMatchObject([{ type, ...fields }]);
  expect(queryTimelineRows()[0]).toHaveTextContent(new RegExp(choice));
});

test('a note is saved only with its text', async () => {
  const { server } = await renderApp();
  await press('More care');
  await press('Write a note');
  await typeText('Your note', '  ');
  await press('Save');
  expect(screen.getByText('Your note is required.')).toBeOnTheScreen();
  expect(server.list('careEvents')).toEqual([]);

  await typeText('Your note', 'Nails trimmed');
  await press('Save');
  expect(server.list('careEvents')).toMatchObject([{ type: 'note', note: 'Nails trimmed' }]);
});

describe('pinning', () => {
  async function pressPin(label) {
    await press('More care');
    await press(label);
    await press('Close');
  }

  test('a pinned type logs in one tap after a restart', async () => {
    const { server, restartApp } = await renderApp();
    await pressPin('Pin Potty to Home');
    await restartApp();
    await press('Log potty');
    expect(server.list('careEvents')).toMatchObject([{ type: 'potty' }]);
  });

  test('pinned medicine opens its form without saving', async () => {
    const { server } = await renderApp();
    await pressPin('Pin Medicine to Home');
    await press('Log medicine');
    expect(screen.getByLabelText('Medicine name')).toBeOnTheScreen();
    expect(server.list('careEvents')).toEqual([]);
  });

  test('unpinning removes the button', async () => {
    await renderApp();
    await pressPin('Pin Potty to Home');
    await pressPin('Unpin Potty from Home');
    expect(queryButton('Log potty')).toBeNull();
  });
});
