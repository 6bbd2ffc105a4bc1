import type { Image } from 'react-native-nitro-image';

/** The longer edge of a stored photo, in pixels. Small print stays legible. */
export const MAX_PHOTO_EDGE = 1600;
const JPEG_QUALITY_PERCENT = 80;

/** Writes the pixels of `image`, and no metadata, to a temporary file. Resolves its path. */
export async function saveResizedJpeg(image: Image): Promise<string> {
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  return resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
}
