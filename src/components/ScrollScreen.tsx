import { ScrollView, StyleSheet } from 'react-native';

import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';
import { sizes, spacing } from '@/theme';

import { Screen, type ScreenProps } from './Screen';

/** A Screen whose children scroll, inside the gutter and evenly spaced. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps) {
  const scrollProps = useRevealFocusedInput();
  return (
    <Screen {...screenProps}>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
