import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  type CameraController,
  type CameraRef,
  type CameraViewProps,
} from 'react-native-vision-camera';

import type { TorchControl } from '../../camera';
import { isForeground } from '../lifecycle';

interface CameraSessionProps extends Pick<
  CameraViewProps,
  | 'style'
  | 'outputs'
  | 'resizeMode'
  | 'enableNativeTapToFocusGesture'
  | 'enableNativeZoomGesture'
> {
  onReady(torch: TorchControl, hasTorch: boolean): void;
  onUnavailable(): void;
}

function isAppInForeground(): boolean {
  return isForeground(AppState.currentState);
}

function setTorchMode(controller: CameraController, isLit: boolean): void {
  // Android rejects a request that a newer one supersedes, and both platforms
  // reject one that meets a closing camera. Neither needs a reaction.
  controller.setTorchMode(isLit ? 'on' : 'off').catch(() => {});
}

/** The back camera, running only in the foreground. Every camera view uses it. */
export function CameraSession({
  onReady,
  onUnavailable,
  ...cameraProps
}: CameraSessionProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isActive, setIsActive] = useState(isAppInForeground);
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isRunning = isActive && isStarted && !isInterrupted;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const controller = cameraRef.current?.controller;
      // Android can leave the torch lit in the background, so this does not
      // wait for a render.
      if (!isForeground(appState) && controller) {
        setTorchMode(controller, false);
      }
      setIsActive(isForeground(appState));
    });
    return () => subscription.remove();
  }, []);

  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isRunning || !controller) {
      return;
    }
    let hasEnded = false;
    const torch: TorchControl = {
      setLit(isLit) {
        if (!hasEnded) {
          setTorchMode(controller, isLit && isAppInForeground());
        }
      },
    };
    reportReady(torch, controller.device.hasTorch);
    return () => {
      hasEnded = true;
      setTorchMode(controller, false);
    };
  }, [isRunning]);

  // Leaving the foreground also raises interruptions and errors, on iOS from
  // 'inactive' on. Those are not failures, and the session restarts on return.
  function reportFailure(): void {
    if (AppState.currentState === 'active') {
      onUnavailable();
    }
  }

  return (
    <Camera
      {...cameraProps}
      ref={cameraRef}
      device="back"
      isActive={isActive}
      // Without this, iOS mutes vibration while the camera runs.
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={reportFailure}
      onInterruptionStarted={() => {
        setIsInterrupted(true);
        reportFailure();
      }}
      onInterruptionEnded={() => setIsInterrupted(false)}
    />
  );
}
