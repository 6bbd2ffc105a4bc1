import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, !action && styles.padded]}>
      <AppText
        role="heading"
        variant="section"
        color="primary"
        style={styles.text}
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // A header with an action takes its height from the action's touch target.
  padded: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  text: { flexShrink: 1 },
});
