import { useEffect, useState } from 'react';

import type { CameraViewProps } from '@/services/camera';

import { useServices } from './useAppStore';
import { useIsAppActive } from './useIsAppActive';

export type CameraProblem = 'missing' | 'denied' | 'failed';

interface CameraHardware {
  hasCamera: boolean;
  hasTorch: boolean;
}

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
  // Null until the hardware is known and the permission dialog is answered.
  const [hardware, setHardware] = useState<CameraHardware | null>(null);
  const [isGranted, setIsGranted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchLit, setIsTorchLit] = useState(false);

  useEffect(() => {
    async function prepareCamera(): Promise<void> {
      const hasCamera = await camera.hasCamera();
      const hasTorch = await camera.hasTorch();
      if (hasCamera && camera.getPermission() === 'undetermined') {
        await camera.requestPermission();
      }
      setIsGranted(camera.getPermission() === 'granted');
      setHardware({ hasCamera, hasTorch });
    }
    void prepareCamera();
  }, [camera]);

  useEffect(() => {
    if (isVisible) {
      setIsGranted(camera.getPermission() === 'granted');
    } else {
      setHasFailed(false);
      setIsTorchLit(false);
    }
  }, [camera, isVisible]);

  function findProblem(): CameraProblem | null {
    if (hardware === null) {
      return null;
    }
    if (!hardware.hasCamera) {
      return 'missing';
    }
    if (!isGranted) {
      return 'denied';
    }
    return hasFailed ? 'failed' : null;
  }

  const problem = findProblem();
  const isRunning = hardware !== null && problem === null && isVisible;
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
    canToggleTorch: isRunning && hardware.hasTorch,
    toggleTorch: () => setIsTorchLit(isLit => !isLit),
    retry: () => setHasFailed(false),
  };
}
