import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampOffset,
  FITTED_ZOOM,
  scaleAround,
  type Point,
  type Size,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;
const ANIMATION = { duration: 200 };

interface ZoomControls {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Animates the scale by `factor` around the centre. */
  zoomBy(factor: number): void;
}

/** Pinch, drag and double tap. A sideways drag on a fitted image calls `onSwipe`. */
export function useZoom(
  viewport: Size,
  aspectRatio: number,
  onSwipe: (step: number) => void,
): ZoomControls {
  const zoom = useSharedValue(FITTED_ZOOM);
  const isSwipe = useSharedValue(false);

  function toFocus(x: number, y: number): Point {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function animateScale(factor: number, focus: Point): void {
    'worklet';
    const target = clampOffset(
      scaleAround(zoom.get(), factor, focus),
      viewport,
      aspectRatio,
    );
    zoom.set(withTiming({ ...target }, ANIMATION));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwipe.set(false);
      zoom.set(
        clampOffset(
          scaleAround(zoom.get(), scaleChange, toFocus(focalX, focalY)),
          viewport,
          aspectRatio,
        ),
      );
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipe.set(zoom.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = zoom.get();
      zoom.set(
        clampOffset(
          { x: x + changeX, y: y + changeY, scale },
          viewport,
          aspectRatio,
        ),
      );
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      // A factor of 0 is clamped to the fitted scale.
      animateScale(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, toFocus(x, y));
    },
  });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle,
    zoomBy: factor => animateScale(factor, { x: 0, y: 0 }),
  };
}
