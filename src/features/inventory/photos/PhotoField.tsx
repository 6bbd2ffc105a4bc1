import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useOverlays } from '@/components/overlay/useOverlays';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/limits';
import type { PhotoDraft } from '@/store/photoFiles';
import { spacing } from '@/theme';

import { getPhotoKey } from './photoSource';
import { AddPhotoTile, PhotoTile } from './photoTiles';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoDrafts } from './usePhotoDrafts';
import { usePhotoPickers } from './usePhotoPickers';

interface PhotoFieldProps {
  photos: readonly PhotoDraft[];
  onChange(photos: PhotoDraft[]): void;
}

/** Owns the temporary files in `photos`: they last until removal or unmount. */
export function PhotoField({ photos, onChange }: PhotoFieldProps) {
  const overlays = useOverlays();
  const freeCount = MAX_PHOTOS_PER_ITEM - photos.length;
  const { addPhotos, removePhoto } = usePhotoDrafts(photos, onChange);
  const { isPicking, openCamera, openLibrary } = usePhotoPickers(
    freeCount,
    addPhotos,
  );

  async function openViewer(initialIndex: number): Promise<void> {
    const removedPhoto = await overlays.open<PhotoDraft>(close => (
      <PhotoViewer
        photos={photos}
        initialIndex={initialIndex}
        onRemove={close}
        onClose={() => close(null)}
      />
    ));
    if (removedPhoto !== null) {
      removePhoto(removedPhoto);
    }
  }

  return (
    <View>
      <AppText variant="label">
        Photos{' '}
        <AppText variant="caption" color="textMuted">
          {photos.length} of {MAX_PHOTOS_PER_ITEM}
        </AppText>
      </AppText>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={getPhotoKey(photo)}
            photo={photo}
            number={index + 1}
            onOpen={() => openViewer(index)}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        <View style={styles.addTiles}>
          <AddPhotoTile
            icon="camera-outline"
            label="Take photo"
            isAtLimit={freeCount === 0}
            isDisabled={isPicking}
            onPress={openCamera}
          />
          <AddPhotoTile
            icon="images-outline"
            label="Choose from library"
            isAtLimit={freeCount === 0}
            isDisabled={isPicking}
            isBusy={isPicking}
            onPress={openLibrary}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each tile has its own top margin, which also separates it from the label.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.sm },
  addTiles: { flexDirection: 'row' },
});
