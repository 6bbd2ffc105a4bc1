import { useState } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { showErrorToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/limits';
import { useServices } from '@/hooks/useAppStore';

import { PhotoCapture } from './PhotoCapture';

export interface PhotoPickers {
  isPicking: boolean;
  openCamera(): Promise<void>;
  openLibrary(): Promise<void>;
}

/** Opens the camera or the library for up to `freeCount` photos. Neither rejects. */
export function usePhotoPickers(
  freeCount: number,
  addPhotos: (paths: string[]) => void,
): PhotoPickers {
  const { photoLibrary } = useServices();
  const overlays = useOverlays();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(): Promise<void> {
    setIsPicking(true);
    try {
      const { paths, unreadableCount } =
        await photoLibrary.pickPhotos(freeCount);
      addPhotos(paths);
      if (unreadableCount > 0) {
        showErrorToast(
          `Could not add ${formatCount(unreadableCount, 'photo')}. Try another.`,
        );
      }
    } catch {
      showErrorToast('Could not open your photos. Try again.');
    } finally {
      setIsPicking(false);
    }
  }

  async function capturePhoto(): Promise<void> {
    const choice = await overlays.open<'library'>(close => (
      <PhotoCapture
        onCapture={path => addPhotos([path])}
        onChooseLibrary={() => close('library')}
        onClose={() => close(null)}
      />
    ));
    if (choice === 'library') {
      await pickPhotos();
    }
  }

  async function reportLimit(): Promise<void> {
    showErrorToast(`Up to ${MAX_PHOTOS_PER_ITEM} photos`);
  }

  return {
    isPicking,
    openCamera: freeCount > 0 ? capturePhoto : reportLimit,
    openLibrary: freeCount > 0 ? pickPhotos : reportLimit,
  };
}
