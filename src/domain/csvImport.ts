import { scaleProgress, visitInBatches } from './batches';
import { findCategory } from './csv/categories';
import {
  buildCategoryQuestions,
  getCategoryGroup,
} from './csv/categoryQuestions';
import { truncateCell } from './csv/cellText';
import {
  findMissingFields,
  getHeadingQualifier,
  suggestMapping,
} from './csv/columns';
import { inferConventions, type FileConventions } from './csv/conventions';
import { createRowReader, type RowFormat } from './csv/rowReader';
import { classifyRecords, type SourceRow } from './csv/sourceRows';
import { readCsvTable } from './csv/table';
import type {
  AcceptedRow,
  CsvAnswers,
  CsvField,
  CsvImportOptions,
  CsvImportResult,
  CsvQuestion,
  CsvTable,
  RejectedRow,
} from './csv/types';
import { memoize } from './memoize';
import { DEFAULT_SETTINGS } from './model';
import { findMeasure } from './units';

function buildFormatQuestions(
  { dateOrder, decimalSeparator }: FileConventions,
  answers: CsvAnswers,
): CsvQuestion[] {
  const questions: CsvQuestion[] = [];
  if (dateOrder.value === null && dateOrder.example !== null) {
    questions.push({
      kind: 'dateOrder',
      example: dateOrder.example,
      answer: answers.dateOrder ?? null,
    });
  }
  if (decimalSeparator.value === null && decimalSeparator.example !== null) {
    questions.push({
      kind: 'decimalSeparator',
      example: decimalSeparator.example,
      answer: answers.decimalSeparator ?? null,
    });
  }
  return questions;
}

async function convertRows(
  sourceRows: readonly SourceRow[],
  format: RowFormat,
  options: CsvImportOptions,
): Promise<Omit<CsvImportResult, 'mapping' | 'drafts' | 'skippedRows'>> {
  const readRow = createRowReader(format);
  const getCategory = memoize(findCategory);
  const acceptedRows: AcceptedRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const uncategorizedRows: SourceRow[] = [];
  let pendingRowCount = 0;

  function convertRow(row: SourceRow): void {
    const { lineNumber, texts } = row;
    const fileCategory = getCategory(texts.category);
    const category =
      fileCategory ??
      options.rowCategories?.[lineNumber] ??
      options.categories?.[getCategoryGroup(row).key] ??
      null;
    const result = readRow(row, category === 'exclude' ? null : category);
    const rejectRow = (reason: string): void => {
      const label = truncateCell(texts.name) || 'No name';
      rejectedRows.push({ lineNumber, label, reason });
    };

    if (result.status === 'rejected') {
      rejectRow(result.errors.join('\n'));
      return;
    }
    const hasAnsweredCategory = fileCategory === null;
    if (hasAnsweredCategory) {
      uncategorizedRows.push(row);
    }
    if (category === 'exclude') {
      rejectRow('You chose to leave it out');
    } else if (result.status === 'pending') {
      pendingRowCount += 1;
    } else {
      const { draft, notices } = result;
      acceptedRows.push({ lineNumber, draft, hasAnsweredCategory, notices });
    }
  }

  await visitInBatches(sourceRows, convertRow, options.onProgress);
  const questions = buildCategoryQuestions(uncategorizedRows, options);
  return { acceptedRows, rejectedRows, pendingRowCount, questions };
}

/** Converts `table` to drafts. The preview repeats this step after each answer. */
export async function interpretCsvTable(
  table: CsvTable,
  options: CsvImportOptions = {},
): Promise<CsvImportResult> {
  const { onProgress } = options;
  const headings = table.columns.map(column => column.heading);
  const mapping = options.mapping ?? suggestMapping(headings);
  const missingFields = findMissingFields(mapping);
  if (missingFields.length > 0) {
    return {
      mapping,
      questions: [{ kind: 'columns', missingFields, answer: null }],
      drafts: [],
      acceptedRows: [],
      rejectedRows: [],
      skippedRows: [],
      pendingRowCount: table.records.length,
    };
  }

  const getHeading = (field: CsvField): string =>
    headings[mapping.indexOf(field)] ?? '';
  const { sourceRows, rejectedRows, skippedRows } = await classifyRecords(
    table,
    mapping,
    scaleProgress(onProgress, 0, 0.15),
  );
  const conventions = await inferConventions(
    sourceRows,
    { delimiter: table.delimiter, expiryHeading: getHeading('expiryDate') },
    scaleProgress(onProgress, 0.15, 0.25),
  );
  const qualifier = getHeadingQualifier(getHeading('quantity'));
  const converted = await convertRows(
    sourceRows,
    {
      dateOrder: options.dateOrder ?? conventions.dateOrder.value,
      decimalSeparator:
        options.decimalSeparator ?? conventions.decimalSeparator.value,
      headingUnit: findMeasure(qualifier) ? qualifier : '',
      defaultReminderDays:
        options.defaultReminderDays ?? DEFAULT_SETTINGS.defaultReminderDays,
    },
    { ...options, onProgress: scaleProgress(onProgress, 0.25, 1) },
  );

  return {
    mapping,
    questions: [
      ...buildFormatQuestions(conventions, options),
      ...converted.questions,
    ],
    drafts: converted.acceptedRows.map(row => row.draft),
    acceptedRows: converted.acceptedRows,
    rejectedRows: [...rejectedRows, ...converted.rejectedRows].sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
    skippedRows,
    pendingRowCount: converted.pendingRowCount,
  };
}

/**
 * Parses a spreadsheet into item drafts. Each non-empty data row ends up
 * accepted, rejected, skipped or pending. Fails with `CsvError` when `text` as
 * a whole is unusable.
 */
export async function parseInventoryCsv(
  text: string,
  options: CsvImportOptions = {},
): Promise<CsvImportResult> {
  const { onProgress } = options;
  const table = await readCsvTable(text, scaleProgress(onProgress, 0, 0.2));
  return interpretCsvTable(table, {
    ...options,
    onProgress: scaleProgress(onProgress, 0.2, 1),
  });
}
