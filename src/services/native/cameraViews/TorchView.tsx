import { StyleSheet } from 'react-native';

import type { TorchViewProps } from '../../camera';
import { CameraSession } from './CameraSession';

export function TorchView({ onReady, onUnavailable }: TorchViewProps) {
  return (
    <CameraSession
      style={styles.preview}
      onReady={(torch, hasTorch) =>
        hasTorch ? onReady(torch) : onUnavailable()
      }
      onUnavailable={onUnavailable}
    />
  );
}

const styles = StyleSheet.create({
  // Android starts the session only once its preview has a surface to draw on.
  preview: { position: 'absolute', width: 2, height: 2 },
});
