import type { AcceptedRow, RejectedRow } from '@/domain/csv/types';

import type { ImportPreviewState } from './useImportPreview';

export type RowGroupId = 'rejected' | 'accepted' | 'matched' | 'skipped';

export interface RowGroup {
  id: RowGroupId;
  label: string;
  rows: readonly (AcceptedRow | RejectedRow)[];
}

/** Returns the non-empty groups. The first one is shown until the user picks another. */
export function getRowGroups({ result, plan }: ImportPreviewState): RowGroup[] {
  const groups: RowGroup[] = [
    { id: 'rejected', label: 'Not imported', rows: result.rejectedRows },
    { id: 'accepted', label: 'To import', rows: plan.rowsToImport },
    { id: 'matched', label: 'Already here', rows: plan.matchedRows },
    { id: 'skipped', label: 'Titles and totals', rows: result.skippedRows },
  ];
  return groups.filter(group => group.rows.length > 0);
}
