import { screen } from '@testing-library/react-native';
import { Dialog } from 'react-native-paper';
import { StyleSheet } from 'react-native';
import { press, renderApp } from '../../../../test/support/renderApp';

test('the dialog is sized in points, because iOS resolves a percentage against its content', async () => {
  await renderApp();
  await press(/^Log diaper/);
  await press('Edit');
  await press('Delete');
  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Dialog).props.style)).toMatchObject({
    width: expect.any(Number),
    maxHeight: expect.any(Number),
  });
});
