import { useEffect, useRef, type RefObject } from 'react';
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
  'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
}

/** Returns ScrollView props that scroll the focused input into view when the keyboard opens. */
export function useRevealFocusedInput(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    function revealFocusedInput(): void {
      const input = TextInput.State.currentlyFocusedInput();
      ref.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          input?.measureInWindow(
            (_inputX, inputTop, _inputWidth, inputHeight) => {
              const overlap =
                inputTop +
                inputHeight +
                REVEAL_MARGIN -
                (viewportTop + viewportHeight);
              if (overlap > 0) {
                ref.current?.scrollTo({ y: scrollOffset.current + overlap });
              }
            },
          );
        });
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
