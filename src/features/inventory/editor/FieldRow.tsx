import type { PropsWithChildren } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/theme';

/** Fields side by side, which wrap when their widths do not fit. */
export function FieldRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Returns the style of a FieldRow child that holds `textWidth` of text at font scale 1. */
export function useFieldWidth(
  controlWidth: number,
  textWidth: number,
): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: controlWidth + textWidth * fontScale,
  };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
});
