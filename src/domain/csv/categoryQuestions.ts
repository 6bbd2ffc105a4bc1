import { normalizeText } from '../searchText';
import { truncateCell } from './cellText';
import type { SourceRow } from './sourceRows';
import type { CategoryQuestion, CsvAnswers } from './types';

const SAMPLE_NAME_COUNT = 3;

/** Rows share a question when they share a category cell or, without one, a section. */
export function getCategoryGroup(
  row: SourceRow,
): Pick<CategoryQuestion, 'key' | 'source' | 'label'> {
  const label = row.texts.category || row.sectionHeading;
  if (label === '') {
    return { key: 'none', source: 'none', label };
  }
  const source = row.texts.category === '' ? 'section' : 'cell';
  return {
    key: `${source}:${normalizeText(label)}`,
    source,
    label: truncateCell(label),
  };
}

/** Returns one question for each group of `rows`, in file order. */
export function buildCategoryQuestions(
  rows: readonly SourceRow[],
  answers: CsvAnswers,
): CategoryQuestion[] {
  const questions = new Map<string, CategoryQuestion>();
  for (const row of rows) {
    const group = getCategoryGroup(row);
    const question = questions.get(group.key) ?? {
      kind: 'category',
      ...group,
      rowCount: 0,
      sampleNames: [],
      answer: answers.categories?.[group.key] ?? null,
    };
    question.rowCount += 1;
    if (question.sampleNames.length < SAMPLE_NAME_COUNT) {
      question.sampleNames.push(truncateCell(row.texts.name));
    }
    questions.set(group.key, question);
  }
  return [...questions.values()];
}
