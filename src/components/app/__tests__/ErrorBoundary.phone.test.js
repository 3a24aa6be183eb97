import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '../../../i18n';
import ErrorBoundary from '../ErrorBoundary';

test('a screen that throws is replaced by a message whose Retry renders it again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('The render failed.');
    }
    return <Text>Recovered</Text>;
  }

  render(<UnstableScreen />, { wrapper: ErrorBoundary });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
