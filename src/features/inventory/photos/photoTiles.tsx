import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/hooks/useAppStore';
import type { PhotoDraft } from '@/store/photoFiles';
import { colors, radius, spacing } from '@/theme';

import { getPhotoUri } from './photoSource';

const TILE_SIZE = 74;
/** The remove button extends into this margin, which keeps it off the tile's centre. */
const TILE_MARGIN = 14;

interface PhotoTileProps {
  photo: PhotoDraft;
  /** One-based. */
  number: number;
  onOpen(): void;
  onRemove(): void;
}

export function PhotoTile({ photo, number, onOpen, onRemove }: PhotoTileProps) {
  const { files } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={`View photo ${number}${isMissing ? ', missing' : ''}`}
        onPress={onOpen}
        style={[styles.tile, styles.photo]}
      >
        {isMissing ? (
          <>
            <Icon name="image-outline" color="textMuted" />
            <AppText
              variant="small"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              Missing
            </AppText>
          </>
        ) : (
          <Image
            testID="photo-thumbnail"
            source={{ uri: getPhotoUri(files, photo) }}
            // Android otherwise decodes the full photo for each thumbnail.
            resizeMethod="resize"
            onError={() => setIsMissing(true)}
            style={styles.image}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  /** Dims the tile. It stays pressable, so that `onPress` can explain the limit. */
  isAtLimit: boolean;
  isDisabled: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function AddPhotoTile({
  icon,
  label,
  isAtLimit,
  isDisabled,
  isBusy = false,
  onPress,
}: AddPhotoTileProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, styles.add]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          name={icon}
          size={26}
          color={isAtLimit ? 'inactive' : 'primary'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginTop: TILE_MARGIN,
    marginRight: TILE_MARGIN,
    borderRadius: radius.control,
  },
  photo: {
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
  image: { width: TILE_SIZE, height: TILE_SIZE },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inactive },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
  },
  removeBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 1,
    borderColor: colors.inactive,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
});
