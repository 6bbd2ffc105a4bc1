import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { formatCount, formatNumber } from '@/domain/formatting';
import type { Spreadsheet } from '@/store/spreadsheetImport';
import { CONTROL_MAX_FONT_SCALE, spacing } from '@/theme';

import type { ImportPreviewState } from './useImportPreview';

/** Four large digits do not fit a third of a 320 pt screen. */
const MAX_LARGE_FIGURE = 999;

interface ImportSummaryProps {
  spreadsheet: Spreadsheet;
  preview: ImportPreviewState;
}

export function ImportSummary({
  spreadsheet,
  preview: { result, plan },
}: ImportSummaryProps) {
  const rowCount = spreadsheet.table.records.length;
  const counts: [number, string][] = [
    [plan.rowsToImport.length, 'to import'],
    result.pendingRowCount > 0
      ? [result.pendingRowCount, 'waiting']
      : [plan.matchedRows.length, 'already here'],
    [result.rejectedRows.length, 'not imported'],
  ];

  return (
    <Card isAccented style={styles.card}>
      <View>
        <AppText
          variant="title"
          align="center"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {spreadsheet.fileName}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {formatCount(rowCount, 'row')} · nothing saved yet
        </AppText>
      </View>
      <StatRow
        isLarge={rowCount <= MAX_LARGE_FIGURE}
        stats={counts.map(([count, label]) => ({
          value: formatNumber(count),
          label,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.sm },
});
