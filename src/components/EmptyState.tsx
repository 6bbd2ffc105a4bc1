import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle, type Tone } from './IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty, no-results, denied or error state. `children` are the actions that resolve it. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size={88} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" color={tone} align="center">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: {
    width: '100%',
    maxWidth: 260,
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
