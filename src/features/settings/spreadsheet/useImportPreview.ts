import { useEffect, useMemo, useState } from 'react';

import { applyMapping } from '@/domain/csv/answers';
import { buildImportPlan, type ImportPlan } from '@/domain/csv/importPlan';
import { matchExistingItems } from '@/domain/csv/matching';
import type {
  ColumnMapping,
  CsvAnswers,
  CsvImportResult,
} from '@/domain/csv/types';
import type { Item } from '@/domain/model';
import { useAppStore } from '@/hooks/useAppStore';
import { createYieldingListener } from '@/store/progress';
import {
  interpretSpreadsheet,
  type Spreadsheet,
} from '@/store/spreadsheetImport';

export interface ImportPreviewState {
  answers: CsvAnswers;
  hasAnswers: boolean;
  /** Merges `changes` into `answers`. */
  updateAnswers(changes: CsvAnswers): void;
  changeMapping(mapping: ColumnMapping): void;
  includesMatches: boolean;
  setIncludesMatches(includesMatches: boolean): void;
  /** True while `result` and `plan` still reflect earlier answers. */
  isUpdating: boolean;
  result: CsvImportResult;
  matches: ReadonlyMap<number, Item>;
  plan: ImportPlan;
}

const NO_ANSWERS: CsvAnswers = {};

/** Interprets `spreadsheet` again after each answer, without blocking the screen. */
export function useImportPreview(
  { table, initialResult }: Spreadsheet,
  onFailure: (error: unknown) => void,
): ImportPreviewState {
  const store = useAppStore();
  // A snapshot, so that the imported rows do not match themselves after saving.
  const [items] = useState(store.getState().items);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [includesMatches, setIncludesMatches] = useState(false);
  const [latest, setLatest] = useState({
    answers: NO_ANSWERS,
    result: initialResult,
  });
  const { result } = latest;

  useEffect(() => {
    if (answers === NO_ANSWERS) {
      return undefined;
    }
    let isSuperseded = false;
    const listener = createYieldingListener(() => {
      if (isSuperseded) {
        throw new Error('Interpretation superseded by newer answers');
      }
    });
    interpretSpreadsheet(store, table, answers, listener).then(
      nextResult => isSuperseded || setLatest({ answers, result: nextResult }),
      (error: unknown) => isSuperseded || onFailure(error),
    );
    return () => {
      isSuperseded = true;
    };
  }, [store, table, answers, onFailure]);

  const matches = useMemo(
    () => matchExistingItems(result.acceptedRows, items),
    [result, items],
  );
  const plan = useMemo(
    () =>
      buildImportPlan(result, {
        matches,
        includesMatches,
        storedItemCount: items.length,
      }),
    [result, matches, includesMatches, items],
  );

  return {
    answers,
    hasAnswers: answers !== NO_ANSWERS,
    updateAnswers: changes =>
      setAnswers(current => ({ ...current, ...changes })),
    changeMapping: mapping =>
      setAnswers(current => applyMapping(current, result.mapping, mapping)),
    includesMatches,
    setIncludesMatches,
    isUpdating: latest.answers !== answers,
    result,
    matches,
    plan,
  };
}
