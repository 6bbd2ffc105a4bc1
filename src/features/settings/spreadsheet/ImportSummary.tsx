import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { LinkButton } from '@/components/LinkButton';
import { StatRow } from '@/components/StatRow';
import { formatCount, formatNumber } from '@/domain/formatting';
import type { Spreadsheet } from '@/store/spreadsheetImport';
import { spacing } from '@/theme';

import type { ImportPreviewState } from './useImportPreview';

interface ImportSummaryProps {
  spreadsheet: Spreadsheet;
  preview: ImportPreviewState;
  onChangeFile(): void;
}

export function ImportSummary({
  spreadsheet,
  preview: { result, plan },
  onChangeFile,
}: ImportSummaryProps) {
  const counts: [number, string][] = [
    [plan.rowsToImport.length, 'to import'],
    result.pendingRowCount > 0
      ? [result.pendingRowCount, 'need answers']
      : [plan.matchedRows.length, 'already here'],
    [result.rejectedRows.length, 'not imported'],
  ];

  return (
    <Card isAccented style={styles.card}>
      <View style={styles.file}>
        <IconCircle name="grid-outline" />
        <View style={styles.fileText}>
          <AppText variant="title" numberOfLines={2}>
            {spreadsheet.fileName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCount(spreadsheet.table.records.length, 'row')} · nothing
            saved yet
          </AppText>
        </View>
        <LinkButton label="Change file" onPress={onChangeFile} />
      </View>
      <StatRow
        isLarge
        stats={counts.map(([count, label]) => ({
          value: formatNumber(count),
          label,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileText: { flex: 1 },
});
