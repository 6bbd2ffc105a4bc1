import type { FileSystem } from '@/services/files';
import { getPhotoPath, type PhotoDraft } from '@/store/photoFiles';

export function getPhotoKey(photo: PhotoDraft): string {
  return photo.kind === 'stored' ? photo.fileName : photo.path;
}

export function getPhotoUri(files: FileSystem, photo: PhotoDraft): string {
  return files.toImageUri(
    photo.kind === 'stored' ? getPhotoPath(files, photo.fileName) : photo.path,
  );
}
