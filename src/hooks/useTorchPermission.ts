import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/camera';

import { useServices } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';

export interface TorchPermission {
  /** Null until the phone has listed its cameras. */
  hasTorch: boolean | null;
  /** The torch is part of the camera, and shares its permission. */
  permission: CameraPermission;
  requestPermission(): Promise<CameraPermission>;
}

/** Checks again whenever the calling screen becomes visible. Never prompts by itself. */
export function useTorchPermission(): TorchPermission {
  const { camera } = useServices();
  const isVisible = useIsScreenVisible();
  const [hasTorch, setHasTorch] = useState<boolean | null>(null);
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    async function checkCamera(): Promise<void> {
      setPermission(camera.getPermission());
      setHasTorch(await camera.hasTorch());
    }
    if (isVisible) {
      void checkCamera();
    }
  }, [camera, isVisible]);

  async function requestPermission(): Promise<CameraPermission> {
    const answer = await camera.requestPermission();
    setPermission(answer);
    return answer;
  }

  return { hasTorch, permission, requestPermission };
}
