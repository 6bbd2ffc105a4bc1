import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoom } from './useZoom';
import type { Size } from './zoomGeometry';

export interface ZoomableImageHandle {
  zoomBy(factor: number): void;
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** `step` is 1 for the next image and -1 for the previous one. */
  onSwipe(step: number): void;
  onError(): void;
  ref: Ref<ZoomableImageHandle>;
}

export function ZoomableImage({
  uri,
  label,
  onSwipe,
  onError,
  ref,
}: ZoomableImageProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, animatedStyle, zoomBy } = useZoom(
    viewport,
    aspectRatio,
    onSwipe,
  );

  useImperativeHandle(ref, () => ({ zoomBy }));

  useEffect(() => {
    // The Image below reports a file that cannot be read.
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => {},
    );
  }, [uri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View
          testID="zoomed-photo"
          style={[styles.fill, animatedStyle]}
        >
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android otherwise downsamples to the view's size, which blurs the zoom.
            resizeMethod="none"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
