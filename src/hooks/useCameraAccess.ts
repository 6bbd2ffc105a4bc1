import { useEffect, useState } from 'react';

import type { CameraViewProps } from '@/services/camera';

import { useServices } from './useAppStore';
import { useIsAppActive } from './useIsAppActive';

export type CameraProblem = 'missing' | 'denied' | 'failed';

export interface CameraAccess {
  problem: CameraProblem | null;
  /** True while a camera view may be mounted. */
  isRunning: boolean;
  viewProps: CameraViewProps;
  canToggleTorch: boolean;
  toggleTorch(): void;
  retry(): void;
}

/**
 * Requests the camera permission once, on mount. Returning to the foreground
 * only checks it: on Android the dialog itself pauses the app, so a request
 * there would loop.
 */
export function useCameraAccess(isFocused: boolean): CameraAccess {
  const { camera } = useServices();
  const isVisible = useIsAppActive() && isFocused;
  const [isGranted, setIsGranted] = useState(
    () => camera.getPermission() === 'granted',
  );
  const [isRequesting, setIsRequesting] = useState(
    () => camera.hasCamera() && camera.getPermission() === 'undetermined',
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchLit, setIsTorchLit] = useState(false);

  useEffect(() => {
    if (isRequesting) {
      void camera.requestPermission().then(permission => {
        setIsGranted(permission === 'granted');
        setIsRequesting(false);
      });
    }
  }, [camera, isRequesting]);

  useEffect(() => {
    if (isVisible) {
      setIsGranted(camera.getPermission() === 'granted');
    } else {
      setHasFailed(false);
      setIsTorchLit(false);
    }
  }, [camera, isVisible]);

  function findProblem(): CameraProblem | null {
    if (!camera.hasCamera()) {
      return 'missing';
    }
    if (!isGranted && !isRequesting) {
      return 'denied';
    }
    return hasFailed ? 'failed' : null;
  }

  const problem = findProblem();
  const isRunning = problem === null && isGranted && isVisible;
  return {
    problem,
    isRunning,
    viewProps: {
      isTorchLit,
      onUnavailable() {
        setHasFailed(true);
        setIsTorchLit(false);
      },
    },
    canToggleTorch: isRunning && camera.hasTorch(),
    toggleTorch: () => setIsTorchLit(isLit => !isLit),
    retry: () => setHasFailed(false),
  };
}
