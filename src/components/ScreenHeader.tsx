import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function HeaderBar({ children }: PropsWithChildren) {
  return <View style={styles.bar}>{children}</View>;
}

interface ScreenHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, left, right }: ScreenHeaderProps) {
  return (
    <HeaderBar>
      <View style={styles.slot}>{left}</View>
      <AppText
        role="heading"
        variant="header"
        color="primary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{right}</View>
    </HeaderBar>
  );
}

export function BackButton() {
  const navigation = useRootNavigation();
  return (
    <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
  );
}

export function CloseButton() {
  const navigation = useRootNavigation();
  return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  slot: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
