import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { formatNumber } from '@/domain/formatting';
import { colors } from '@/theme';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 25;

interface PagedRowsProps<Entry> {
  entries: readonly Entry[];
  /** Returns a ListRow with a key. */
  renderRow(entry: Entry): ReactNode;
}

/** Mounts rows on request, so that a long list neither slows the screen nor buries the next section. */
export function PagedRows<Entry>({
  entries,
  renderRow,
}: PagedRowsProps<Entry>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, entries.length - rowCount);

  return (
    <>
      {entries.slice(0, rowCount).map(renderRow)}
      {nextPageSize > 0 && (
        <View style={styles.footer}>
          <Button
            variant="text"
            label={`Show ${formatNumber(nextPageSize)} more`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
});
