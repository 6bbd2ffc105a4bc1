import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';

/** A card of ListRows. Each row draws its top divider, and the card clips the first. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
});
