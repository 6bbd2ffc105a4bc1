import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  getMaxFontScale,
  radius,
  spacing,
  typography,
} from '@/theme';

const MARKER_SIZE = 26;

function ListItem({
  marker,
  testID,
  children,
}: PropsWithChildren<{ marker: ReactNode; testID?: string }>) {
  // As tall as the first line of text, so that the marker stays centred on it.
  const { fontScale } = useWindowDimensions();
  const height =
    typography.guide.lineHeight * Math.min(fontScale, getMaxFontScale('guide'));
  return (
    <View testID={testID} style={styles.item}>
      <View style={[styles.marker, { height }]}>{marker}</View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

export function Step({
  number,
  children,
}: PropsWithChildren<{ number: number }>) {
  const marker = (
    <View style={[styles.marker, styles.stepCircle]}>
      <AppText
        variant="section"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
  return (
    <ListItem testID="guide-step" marker={marker}>
      {children}
    </ListItem>
  );
}

export function Prohibition({ children }: PropsWithChildren) {
  return (
    <ListItem
      marker={
        <Icon name="close-circle-outline" size={MARKER_SIZE} color="danger" />
      }
    >
      {children}
    </ListItem>
  );
}

export function Bullet({ children }: PropsWithChildren) {
  return <ListItem marker={<View style={styles.dot} />}>{children}</ListItem>;
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepCircle: { borderRadius: radius.round, backgroundColor: colors.primary },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
});
