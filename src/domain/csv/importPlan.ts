import { MAX_ITEM_COUNT } from '../limits';
import type { ItemDraft } from '../model';
import type { AcceptedRow, CsvImportResult, NoticeKind } from './types';

export interface NoticeGroup {
  kind: NoticeKind;
  lineNumbers: number[];
  /** The first cell with this notice, and the draft of its row. */
  example: { text: string; draft: ItemDraft };
}

export type ImportBlocker =
  | { kind: 'missingColumns' }
  | { kind: 'openQuestions'; questionCount: number }
  | { kind: 'noRows' }
  | { kind: 'itemLimit'; excessCount: number };

export interface ImportPlan {
  rowsToImport: AcceptedRow[];
  matchedRows: AcceptedRow[];
  /** The notices of `rowsToImport`. */
  noticeGroups: NoticeGroup[];
  /** Why the import cannot start; null when it can. */
  blocker: ImportBlocker | null;
}

interface InventoryContext {
  /** Keyed by line number, as returned by `matchExistingItems`. */
  matches: ReadonlyMap<number, unknown>;
  includesMatches: boolean;
  storedItemCount: number;
}

function groupNotices(rows: readonly AcceptedRow[]): NoticeGroup[] {
  const groups = new Map<NoticeKind, NoticeGroup>();
  for (const { lineNumber, draft, notices } of rows) {
    for (const { kind, text } of notices) {
      const group = groups.get(kind);
      if (!group) {
        groups.set(kind, {
          kind,
          lineNumbers: [lineNumber],
          example: { text, draft },
        });
      } else if (
        group.lineNumbers[group.lineNumbers.length - 1] !== lineNumber
      ) {
        group.lineNumbers.push(lineNumber);
      }
    }
  }
  return [...groups.values()];
}

function findBlocker(
  { questions }: CsvImportResult,
  rowCount: number,
  storedItemCount: number,
): ImportBlocker | null {
  const openQuestions = questions.filter(({ answer }) => answer === null);
  if (openQuestions[0]?.kind === 'columns') {
    return { kind: 'missingColumns' };
  }
  if (openQuestions.length > 0) {
    return { kind: 'openQuestions', questionCount: openQuestions.length };
  }
  if (rowCount === 0) {
    return { kind: 'noRows' };
  }
  const excessCount = storedItemCount + rowCount - MAX_ITEM_COUNT;
  return excessCount > 0 ? { kind: 'itemLimit', excessCount } : null;
}

export function buildImportPlan(
  result: CsvImportResult,
  { matches, includesMatches, storedItemCount }: InventoryContext,
): ImportPlan {
  const { acceptedRows } = result;
  const rowsToImport = acceptedRows.filter(
    row => includesMatches || !matches.has(row.lineNumber),
  );
  return {
    rowsToImport,
    matchedRows: acceptedRows.filter(row => matches.has(row.lineNumber)),
    noticeGroups: groupNotices(rowsToImport),
    blocker: findBlocker(result, rowsToImport.length, storedItemCount),
  };
}
