import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type {
  CameraOutput,
  PreviewResizeMode,
} from 'react-native-vision-camera';

import type { CameraViewProps, TorchControl } from '../../camera';
import { CameraSession } from './CameraSession';

interface ViewfinderProps extends CameraViewProps {
  output: CameraOutput;
  resizeMode: PreviewResizeMode;
  onReady?(): void;
}

/** A camera preview that fills its parent, with tap to focus and pinch to zoom. */
export function Viewfinder({
  output,
  resizeMode,
  isTorchLit,
  onReady,
  onUnavailable,
}: ViewfinderProps) {
  const [torch, setTorch] = useState<TorchControl | null>(null);

  useEffect(() => {
    torch?.setLit(isTorchLit);
  }, [torch, isTorchLit]);

  return (
    <CameraSession
      style={StyleSheet.absoluteFill}
      outputs={[output]}
      resizeMode={resizeMode}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onReady={startedTorch => {
        setTorch(startedTorch);
        onReady?.();
      }}
      onUnavailable={onUnavailable}
    />
  );
}
