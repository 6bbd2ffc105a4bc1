import { strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoLibrary } from '@/services/photoLibrary';

import type { FakeFileSystem } from '../../test/fakeFileSystem';
import { SAMPLE_PHOTOS } from '../pictures/samplePictures';

export interface FakePhotoLibraryState {
  /** The number of images that the user selects; 0 cancels the picker. */
  selectionCount: number;
  /** How many of the selected images cannot be decoded. */
  unreadableCount: number;
  isFailing: boolean;
  /** The `maxCount` of each call. */
  requestedCounts: number[];
}

export interface FakePhotoLibrary extends PhotoLibrary {
  state: StoreApi<FakePhotoLibraryState>;
}

const PICTURES = [SAMPLE_PHOTOS.lid, SAMPLE_PHOTOS.box, SAMPLE_PHOTOS.label];

export function createFakePhotoLibrary(
  files: FakeFileSystem,
): FakePhotoLibrary {
  const state = createStore<FakePhotoLibraryState>(() => ({
    selectionCount: 1,
    unreadableCount: 0,
    isFailing: false,
    requestedCounts: [],
  }));
  let fileCount = 0;

  function writeNextPicture(): string {
    const picture = PICTURES[fileCount % PICTURES.length] ?? '';
    const path = `${files.temporaryDirectory}/picked-${++fileCount}.jpg`;
    files.writeBytes(path, strToU8(picture));
    return path;
  }

  return {
    state,
    async pickPhotos(maxCount) {
      const library = state.getState();
      state.setState({
        requestedCounts: [...library.requestedCounts, maxCount],
      });
      if (maxCount < 1 || library.isFailing) {
        throw new Error(`The picker failed with maxCount ${maxCount}`);
      }
      const selectedCount = Math.min(library.selectionCount, maxCount);
      const unreadableCount = Math.min(library.unreadableCount, selectedCount);
      const paths = Array.from(
        { length: selectedCount - unreadableCount },
        writeNextPicture,
      );
      return { paths, unreadableCount };
    },
  };
}
