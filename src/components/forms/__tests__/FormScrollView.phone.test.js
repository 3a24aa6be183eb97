import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useContext, useEffect } from 'react';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { SPACING } from '../../../constants/theme';
import FormScrollView, { InputFocusContext } from '../FormScrollView';

const INPUT_BOTTOM = 500;
const VIEWPORT_HEIGHT = 250;
const FRAME = { measureLayout: (_content, onSuccess) => onSuccess(0, INPUT_BOTTOM - 70, 300, 70) };

function FocusedInput() {
  const setFocusedFrame = useContext(InputFocusContext);
  useEffect(() => setFocusedFrame(FRAME), [setFocusedFrame]);
  return null;
}

function renderForm() {
  render(
    <FormScrollView>
      <FocusedInput />
    </FormScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return { scrollView, scrollTo: scrollView.instance.scrollTo.mockClear() };
}

function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));
}

test.each([
  ['the keyboard has finished opening', showKeyboard],
  ['the content grows', (scrollView) => fireEvent(scrollView, 'contentSizeChange')],
])('a hidden focused input is revealed when %s', (_title, emitEvent) => {
  const { scrollView, scrollTo } = renderForm();
  emitEvent(scrollView);
  expect(scrollTo).toHaveBeenCalledWith({ y: INPUT_BOTTOM + SPACING.md - VIEWPORT_HEIGHT });
});

test('a visible focused input causes no scrolling', () => {
  const { scrollView, scrollTo } = renderForm();
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 300 } } });
  showKeyboard();
  expect(scrollTo).not.toHaveBeenCalled();
});
