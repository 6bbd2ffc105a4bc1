import type { ValidationProgressListener } from '@/domain/backup';

export type BackupStep =
  'opening' | 'checking' | 'unpacking' | 'copyingPhotos' | 'packing' | 'saving';

/** `fraction` runs from 0 to 1 within `step`, and is omitted when it is unknown. */
export type BackupProgressListener = (
  step: BackupStep,
  fraction?: number,
) => void;

/** Reports validation progress, then lets the screen render and handle touches. */
export function createValidationListener(
  onProgress: BackupProgressListener,
): ValidationProgressListener {
  return fraction => {
    onProgress('checking', fraction);
    return new Promise(resolve => setTimeout(resolve, 0));
  };
}
