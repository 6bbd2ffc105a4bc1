import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { colors, radius, spacing } from '@/theme';

import { DIAGRAMS } from '../diagrams';

/** When to call for help if `isCall`, otherwise a warning. */
export function Callout({
  isCall,
  children,
}: PropsWithChildren<{ isCall: boolean }>) {
  return (
    <View style={[styles.callout, isCall && styles.call]}>
      <Icon
        name={isCall ? 'call' : 'warning'}
        size={20}
        color={isCall ? 'danger' : 'primary'}
      />
      <View style={styles.calloutText}>{children}</View>
    </View>
  );
}

/** Draws nothing for a `name` that is not bundled, so no image is ever fetched. */
export function DiagramCard({
  name,
  caption,
}: {
  name: string;
  caption: string;
}) {
  const Diagram = DIAGRAMS[name];
  if (Diagram === undefined) {
    return null;
  }
  return (
    <Card accessible role="img" aria-label={caption} style={styles.diagramCard}>
      <View style={styles.diagram}>
        <Diagram />
      </View>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Card>
  );
}

export function Table({ children }: PropsWithChildren) {
  return <ListCard>{children}</ListCard>;
}

export function TableRow({
  isHeader,
  children,
}: PropsWithChildren<{ isHeader: boolean }>) {
  return (
    <View style={[styles.tableRow, isHeader && styles.tableHeader]}>
      {children}
    </View>
  );
}

export function TableCell({ children }: PropsWithChildren) {
  return <View style={styles.tableCell}>{children}</View>;
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  call: {
    borderColor: colors.borderDanger,
    backgroundColor: colors.dangerTint,
  },
  calloutText: { flex: 1 },
  diagramCard: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  diagram: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  caption: { paddingHorizontal: spacing.sm },
  tableRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
  tableHeader: { backgroundColor: colors.primaryTint },
  tableCell: { flex: 1 },
});
