import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/camera';

import { useServices } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';

export interface TorchPermission {
  hasTorch: boolean;
  /** The torch is part of the camera, and shares its permission. */
  permission: CameraPermission;
  requestPermission(): Promise<CameraPermission>;
}

/** Checks again whenever the calling screen becomes visible. Never prompts by itself. */
export function useTorchPermission(): TorchPermission {
  const { camera } = useServices();
  const isVisible = useIsScreenVisible();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (isVisible) {
      setPermission(camera.getPermission());
    }
  }, [camera, isVisible]);

  async function requestPermission(): Promise<CameraPermission> {
    const answer = await camera.requestPermission();
    setPermission(answer);
    return answer;
  }

  return { hasTorch: camera.hasTorch(), permission, requestPermission };
}
