import { useEffect, useEffectEvent, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import type {
  Camera,
  CameraViewProps,
  PhotoViewProps,
  ScannerViewProps,
  Shutter,
  TorchViewProps,
} from '@/services/camera';

import { SAMPLE_PHOTOS, SCANNER_PICTURE } from '../pictures/samplePictures';
import type { FakeCameraState } from './camera';

interface FrameProps {
  picture: string;
  resizeMode: 'cover' | 'contain';
  isTorchLit: boolean;
}

function Frame({ picture, resizeMode, isTorchLit }: FrameProps) {
  const source = useMemo(
    () => ({ uri: `data:image/svg+xml;base64,${btoa(picture)}` }),
    [picture],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Image source={source} resizeMode={resizeMode} style={styles.picture} />
      {isTorchLit && <View style={[StyleSheet.absoluteFill, styles.glare]} />}
    </View>
  );
}

export function createFakeCameraViews(
  state: StoreApi<FakeCameraState>,
  shutter: Shutter,
  scanListeners: Set<(barcode: string) => void>,
): Pick<Camera, 'TorchView' | 'ScannerView' | 'PhotoView'> {
  function setTorchLit(isLit: boolean): void {
    state.setState(({ hasTorch }) => ({ isTorchLit: isLit && hasTorch }));
  }

  /** Returns whether the session runs, and reports when it cannot. */
  function useSession(onUnavailable: () => void, needsTorch: boolean): boolean {
    const isRunning = useStore(
      state,
      camera =>
        camera.permission === 'granted' &&
        camera.hasCamera &&
        !camera.isFailing &&
        (camera.hasTorch || !needsTorch),
    );
    const reportUnavailable = useEffectEvent(onUnavailable);

    useEffect(() => {
      if (!isRunning) {
        reportUnavailable();
        return;
      }
      state.setState(camera => ({ sessionCount: camera.sessionCount + 1 }));
      return () => {
        state.setState(camera => ({
          sessionCount: camera.sessionCount - 1,
          isTorchLit: false,
        }));
      };
    }, [isRunning]);

    return isRunning;
  }

  function useViewfinder({
    isTorchLit,
    onUnavailable,
  }: CameraViewProps): boolean {
    const isRunning = useSession(onUnavailable, false);
    useEffect(() => {
      setTorchLit(isRunning && isTorchLit);
    }, [isRunning, isTorchLit]);
    return isRunning;
  }

  function TorchView({ onReady, onUnavailable }: TorchViewProps) {
    const isRunning = useSession(onUnavailable, true);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      if (!isRunning) {
        return;
      }
      let hasEnded = false;
      reportReady({
        setLit(isLit) {
          if (!hasEnded) {
            setTorchLit(isLit);
          }
        },
      });
      return () => {
        hasEnded = true;
      };
    }, [isRunning]);

    return null;
  }

  function ScannerView({ onScan, ...viewProps }: ScannerViewProps) {
    const isRunning = useViewfinder(viewProps);

    useEffect(() => {
      if (!isRunning) {
        return;
      }
      scanListeners.add(onScan);
      return () => {
        scanListeners.delete(onScan);
      };
    }, [isRunning, onScan]);

    return (
      <Frame
        picture={SCANNER_PICTURE}
        resizeMode="cover"
        isTorchLit={viewProps.isTorchLit}
      />
    );
  }

  function PhotoView({ onReady, ...viewProps }: PhotoViewProps) {
    const isRunning = useViewfinder(viewProps);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      if (isRunning) {
        reportReady(shutter);
      }
    }, [isRunning]);

    return (
      <Frame
        picture={SAMPLE_PHOTOS.label}
        resizeMode="contain"
        isTorchLit={viewProps.isTorchLit}
      />
    );
  }

  return { TorchView, ScannerView, PhotoView };
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
  glare: { backgroundColor: 'rgba(255, 244, 220, 0.14)' },
});
