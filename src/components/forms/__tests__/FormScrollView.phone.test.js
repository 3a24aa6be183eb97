import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import ThemeProvider from '../../app/ThemeProvider';
import FormScrollView from '../FormScrollView';
import Input from '../Input';

const INPUT_TOP = 430;
const INPUT_HEIGHT = 70;
const VIEWPORT_HEIGHT = 250;

/** Renders a form whose focused input is below the viewport. */
function renderForm() {
  View.prototype.measureLayout.mockImplementation((_content, onSuccess) =>
    onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
  );
  render(
    <FormScrollView>
      <Input label="Note" />
    </FormScrollView>,
    { wrapper: ThemeProvider },
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(screen.getByLabelText('Note'), 'focus');
  return { scrollView, scrollTo: scrollView.instance.scrollTo.mockClear() };
}

function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));
}

test.each([
  ['the keyboard has finished opening', showKeyboard],
  ['it grows', () => fireEvent(screen.getByLabelText('Note'), 'layout')],
])('a hidden focused input is revealed when %s', (_title, emitEvent) => {
  const { scrollTo } = renderForm();
  emitEvent();
  expect(scrollTo).toHaveBeenCalledWith({
    y: INPUT_TOP + INPUT_HEIGHT + SPACING.md - VIEWPORT_HEIGHT,
  });
});

test('a visible focused input causes no scrolling', () => {
  const { scrollView, scrollTo } = renderForm();
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 300 } } });
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input that has lost the focus causes no scrolling', () => {
  const { scrollTo } = renderForm();
  fireEvent(screen.getByLabelText('Note'), 'blur');
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});
