import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useServices } from '@/hooks/useAppStore';
import type { PhotoDraft } from '@/store/photoFiles';
import { spacing } from '@/theme';

import { getPhotoUri } from './photoSource';
import { ZoomableImage, type ZoomableImageHandle } from './ZoomableImage';

const ZOOM_STEP = 2;

interface PhotoViewerProps {
  photos: readonly PhotoDraft[];
  initialIndex: number;
  onRemove(photo: PhotoDraft): void;
  onClose(): void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps) {
  const { files } = useServices();
  const imageRef = useRef<ZoomableImageHandle>(null);
  const [index, setIndex] = useState(initialIndex);
  const [missingIndex, setMissingIndex] = useState<number | null>(null);
  const photo = photos[index];
  if (photo === undefined) {
    return null;
  }
  const isMissing = index === missingIndex;
  const title = `Photo ${index + 1} of ${photos.length}`;

  function moveBy(step: number): void {
    if (photos[index + step] !== undefined) {
      setIndex(index + step);
    }
  }

  const header = (
    <ScreenHeader
      title={title}
      left={<IconButton icon="close" label="Close photo" onPress={onClose} />}
      right={
        !isMissing && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            onPress={() => onRemove(photo)}
          />
        )
      }
    />
  );
  const footer = (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <View style={styles.zoomButtons}>
        <IconButton
          icon="remove-circle-outline"
          size={28}
          label="Zoom out"
          isDisabled={isMissing}
          onPress={() => imageRef.current?.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="add-circle-outline"
          size={28}
          label="Zoom in"
          isDisabled={isMissing}
          onPress={() => imageRef.current?.zoomBy(ZOOM_STEP)}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        isDisabled={index === photos.length - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );

  if (isMissing) {
    return (
      <ScrollScreen header={header} footer={footer}>
        <EmptyState
          icon="image-outline"
          title="Photo missing"
          message="Its file is no longer on this phone. Remove it and take a new one."
        >
          <Button label="Remove photo" onPress={() => onRemove(photo)} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <ZoomableImage
        key={index}
        ref={imageRef}
        uri={getPhotoUri(files, photo)}
        label={title}
        onSwipe={moveBy}
        onError={() => setMissingIndex(index)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  zoomButtons: { flexDirection: 'row', gap: spacing.lg },
});
