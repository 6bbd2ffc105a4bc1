import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListCard } from './ListCard';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A heading above a card of ListRows. */
export function ListSection({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={headerProps.action && styles.withAction}>
      <SectionHeader {...headerProps} />
      <ListCard>{children}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  withAction: { marginTop: -spacing.sm },
});
