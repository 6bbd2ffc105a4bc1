import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { formatCount } from '@/domain/formatting';
import type { ItemGroup } from '@/domain/inventoryList';
import { CATEGORY_LABELS } from '@/domain/labels';
import { summarizeSupply } from '@/domain/supplySummary';
import { useAppState } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

/** The total covers the listed items that have not expired. */
export function CategoryHeader({
  group: { category, items },
}: {
  group: ItemGroup;
}) {
  const today = useToday();
  const squad = useAppState(state => state.squad);
  const detail = useMemo(() => {
    const summary = summarizeSupply(category, items, squad, today);
    return summary
      ? [summary.amount, summary.duration].filter(Boolean).join(' · ')
      : formatCount(items.length, 'item');
  }, [category, items, squad, today]);

  return (
    <View style={styles.header}>
      <SectionHeader title={CATEGORY_LABELS[category]} detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
});
