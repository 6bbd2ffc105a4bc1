import { useEffect, useRef } from 'react';

import { MAX_PHOTOS_PER_ITEM } from '@/domain/limits';
import { useAppStore } from '@/hooks/useAppStore';
import type { AppStore } from '@/store/appStore';
import type { PhotoDraft } from '@/store/photoFiles';
import { removeTemporaryPath } from '@/store/temporaryFiles';

import { getPhotoKey } from './photoSource';

export interface PhotoDrafts {
  /** Takes ownership of the temporary files at `paths`. */
  addPhotos(paths: readonly string[]): void;
  removePhoto(photo: PhotoDraft): void;
}

/** Queued as a transaction, so that a save in progress copies the files first. */
function discardTemporaryFiles(
  store: AppStore,
  photos: readonly PhotoDraft[],
): void {
  const paths = photos.flatMap(photo =>
    photo.kind === 'temporary' ? [photo.path] : [],
  );
  if (paths.length > 0) {
    void store.runTransaction(() =>
      Promise.all(
        paths.map(path => removeTemporaryPath(store.services.files, path)),
      ),
    );
  }
}

/** Edits `photos`, and removes each temporary file when it leaves the list or on unmount. */
export function usePhotoDrafts(
  photos: readonly PhotoDraft[],
  onChange: (photos: PhotoDraft[]) => void,
): PhotoDrafts {
  const store = useAppStore();
  // The camera and the picker resolve several renders after they were opened.
  const currentPhotos = useRef(photos);
  const isMounted = useRef(false);

  useEffect(() => {
    currentPhotos.current = photos;
  }, [photos]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      discardTemporaryFiles(store, currentPhotos.current);
    };
  }, [store]);

  function setPhotos(nextPhotos: PhotoDraft[]): void {
    currentPhotos.current = nextPhotos;
    onChange(nextPhotos);
  }

  return {
    addPhotos(paths) {
      const newPhotos = paths.map((path): PhotoDraft => ({
        kind: 'temporary',
        path,
      }));
      const freeCount = isMounted.current
        ? MAX_PHOTOS_PER_ITEM - currentPhotos.current.length
        : 0;
      const acceptedPhotos = newPhotos.slice(0, freeCount);
      discardTemporaryFiles(store, newPhotos.slice(freeCount));
      if (acceptedPhotos.length > 0) {
        setPhotos([...currentPhotos.current, ...acceptedPhotos]);
      }
    },
    removePhoto(photo) {
      setPhotos(
        currentPhotos.current.filter(
          other => getPhotoKey(other) !== getPhotoKey(photo),
        ),
      );
      discardTemporaryFiles(store, [photo]);
    },
  };
}
