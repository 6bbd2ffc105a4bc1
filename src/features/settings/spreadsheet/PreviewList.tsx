import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { AcceptedRow, RejectedRow } from '@/domain/csv/types';
import { formatNumber } from '@/domain/formatting';
import { sizes, spacing } from '@/theme';

import { AcceptedRowView, RejectedRowView } from './PreviewRow';
import { getRowGroups, type RowGroupId } from './rowGroups';
import type { ImportPreviewState } from './useImportPreview';

/** An answer changes the header's height, and must not scroll to keep a row still. */
const SCROLL_ANCHORING = { disabled: true };

/** The file's rows, one group at a time. `children` scroll above them. */
export function PreviewList({
  preview,
  children,
}: PropsWithChildren<{ preview: ImportPreviewState }>) {
  const [selectedId, setSelectedId] = useState<RowGroupId>();
  const groups = getRowGroups(preview);
  const selectedGroup =
    groups.find(group => group.id === selectedId) ?? groups[0];

  function renderRow({ item: row }: { item: AcceptedRow | RejectedRow }) {
    if (!('draft' in row)) {
      return (
        <RejectedRowView row={row} isError={selectedGroup?.id === 'rejected'} />
      );
    }
    return (
      <AcceptedRowView
        row={row}
        matchedItem={preview.matches.get(row.lineNumber)}
        onChangeCategory={category =>
          preview.updateAnswers({
            rowCategories: {
              ...preview.answers.rowCategories,
              [row.lineNumber]: category,
            },
          })
        }
      />
    );
  }

  return (
    <FlashList
      data={selectedGroup?.rows}
      keyExtractor={row => String(row.lineNumber)}
      renderItem={renderRow}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {groups.length > 0 && (
            <View>
              <SectionHeader title="Rows" />
              <ChipRow>
                {groups.map(group => (
                  <Chip
                    key={group.id}
                    label={`${group.label} ${formatNumber(group.rows.length)}`}
                    isSelected={group === selectedGroup}
                    onPress={() => setSelectedId(group.id)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
