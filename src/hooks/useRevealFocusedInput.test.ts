import { renderHook } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

import { useRevealFocusedInput } from './useRevealFocusedInput';

const INPUT_HEIGHT = 48;
const nativeScrollView = {};
const scrollTo = jest.fn();

/** Like the native measureLayout, calls back only when `ancestor` is the reference view. */
function focusInput(top: number, ancestor: object = nativeScrollView): void {
  const measureLayout = (
    referenceView: object,
    onSuccess: (...frame: number[]) => void,
  ) => referenceView === ancestor && onSuccess(0, top, 300, INPUT_HEIGHT);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout } as never);
}

/** Returns the function that sets the height of the viewport. */
function renderScrollView(): (height: number) => void {
  const { result } = renderHook(useRevealFocusedInput);
  result.current.ref.current = {
    getNativeScrollRef: () => nativeScrollView,
    scrollTo,
  } as unknown as ScrollView;
  return height =>
    result.current.onLayout?.({
      nativeEvent: { layout: { height } },
    } as LayoutChangeEvent);
}

function showKeyboard(): void {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide');
  scrollTo.mockClear();
});

it('reveals the input when the viewport shrinks first, as on iOS', () => {
  const resizeViewport = renderScrollView();
  focusInput(500);

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 288 }]]);
});

it('reveals the input when the keyboard shows first, as on Android', () => {
  const resizeViewport = renderScrollView();
  resizeViewport(700);
  focusInput(500);

  showKeyboard();
  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 288 }]]);
});

it('does not scroll for an input that is already visible', () => {
  const resizeViewport = renderScrollView();
  focusInput(100);

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll for an input on another screen', () => {
  const resizeViewport = renderScrollView();
  focusInput(500, {});

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
