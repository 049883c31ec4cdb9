import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SheetScrollView } from './SheetScrollView';

/** Opens the keyboard for a 48-point input in a 300-point viewport, and returns the `scrollTo` mock. */
function showKeyboard(inputTop: number) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content: unknown, onSuccess: any) => onSuccess(0, inputTop, 320, 48),
  } as any);
  render(<SheetScrollView contentStyle={null} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  jest.mocked(KeyboardEvents.addListener).mock.lastCall?.[1]({} as any);
  return scrollView.instance.scrollTo;
}

test('an input below the shrunken viewport is scrolled into view', () => {
  expect(showKeyboard(500)).toHaveBeenCalledWith({ y: 280 });
});

test('a visible input causes no scrolling', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});
