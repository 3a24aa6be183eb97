import { act, screen } from '@testing-library/react-native';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

beforeEach(async () => {
  await renderApp();
  await press(/^Log diaper/);
});

test('Undo does not yield a moving touch to the swipe gesture', () => {
  expect(queryUndoButton().props.onResponderTerminationRequest()).toBe(false);
});

test('a toast expires after 5 s, also while a finger rests on it', async () => {
  const touch = { touchHistory: { numberActiveTouches: 0, touchBank: [] } };
  act(() => {
    screen.getByTestId('toastAnimatedContainer').props.onResponderGrant(touch);
  });
  await advanceTime(5000);
  expect(queryUndoButton()).not.toBeOnTheScreen();
});
