import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { ImportBlocker } from '@/domain/csv/importPlan';
import { formatCount, formatNumber } from '@/domain/formatting';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import { CONTROL_MAX_FONT_SCALE } from '@/theme';

import type { ImportPreviewState } from './useImportPreview';

function describeBlocker(blocker: ImportBlocker): string {
  switch (blocker.kind) {
    case 'missingColumns':
      return 'Choose the name and quantity columns to continue';
    case 'openQuestions':
      return `Answer ${formatCount(blocker.questionCount, 'question')} to continue`;
    case 'noRows':
      return 'There is nothing new to import';
    case 'itemLimit':
      return `Stockdays holds up to ${formatNumber(MAX_ITEM_COUNT)} items. This would be ${formatNumber(blocker.excessCount)} too many.`;
  }
}

function describeStatus({ plan, result }: ImportPreviewState): string | null {
  if (plan.blocker) {
    return describeBlocker(plan.blocker);
  }
  const rejectedCount = result.rejectedRows.length;
  return rejectedCount > 0
    ? `${formatCount(rejectedCount, 'row')} will not be imported`
    : null;
}

export function ImportFooter({
  preview,
  onImport,
}: {
  preview: ImportPreviewState;
  onImport(): void;
}) {
  const { blocker, rowsToImport } = preview.plan;
  const status = describeStatus(preview);
  return (
    <>
      {status && (
        <AppText
          aria-live="polite"
          variant="caption"
          align="center"
          color={blocker?.kind === 'itemLimit' ? 'danger' : 'textMuted'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {status}
        </AppText>
      )}
      <Button
        label={
          blocker
            ? 'Import'
            : `Import ${formatCount(rowsToImport.length, 'item')}`
        }
        isDisabled={blocker !== null}
        isBusy={preview.isUpdating}
        onPress={onImport}
      />
    </>
  );
}
