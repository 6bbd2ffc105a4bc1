import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Scrim } from './Scrim';
import { useAnnouncement } from './useAnnouncement';

const ANIMATION = { duration: 200 };

interface SheetProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

// The library's default background and handle add screen reader stops that do nothing.
function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ title, onDismiss, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <>
      <Scrim onPress={onDismiss} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + spacing.xxl}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <AppText role="heading" variant="overline" color="textMuted">
              {title}
            </AppText>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.inactive,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
});
