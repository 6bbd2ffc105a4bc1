import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Space below the focused input for its hint or error. */
const REVEAL_MARGIN = 40;

interface ScrollProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
}

/** Returns ScrollView props that scroll the focused input into view when the keyboard opens. */
export function useRevealFocusedInput(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const revealFocusedInput = useCallback(() => {
    const scrollView = ref.current?.getNativeScrollRef();
    if (!scrollView) {
      return;
    }
    // Every mounted screen receives keyboard events. measureLayout calls back
    // only for an input inside `scrollView`, so the covered screens stay still.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView,
      (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGIN - viewportHeight.current;
        if (minOffset > scrollOffset.current) {
          ref.current?.scrollTo({ y: minOffset });
        }
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: event => {
      viewportHeight.current = event.nativeEvent.layout.height;
      // The viewport shrinks before keyboardDidShow on iOS, and after it on Android.
      if (Keyboard.isVisible()) {
        revealFocusedInput();
      }
    },
  };
}
