import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { parseDateCell } from '@/domain/csv/dates';
import type {
  CategoryAnswer,
  CategoryQuestion,
  CsvQuestion,
  DateOrder,
} from '@/domain/csv/types';
import type { DecimalSeparator } from '@/domain/decimal';
import { formatCount, formatDate } from '@/domain/formatting';
import { CATEGORY_LABELS } from '@/domain/labels';
import { CATEGORIES } from '@/domain/model';
import { spacing } from '@/theme';

import { QuestionCard } from './QuestionCard';
import type { ImportPreviewState } from './useImportPreview';

/** A wrongly mapped column can raise thousands of category questions. */
const MAX_VISIBLE_OPEN_QUESTION_COUNT = 5;

const CATEGORY_CHOICES: { value: CategoryAnswer; label: string }[] = [
  ...CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] })),
  { value: 'exclude', label: 'Leave out' },
];

function getDateChoices(
  example: string,
): { value: DateOrder; label: string }[] {
  const readings = parseDateCell(example);
  return (['dayFirst', 'monthFirst'] as const).flatMap(value => {
    const reading = readings[value];
    return reading ? [{ value, label: formatDate(reading.date) }] : [];
  });
}

function getSeparatorChoices(
  example: string,
): { value: DecimalSeparator; label: string }[] {
  const isComma = example.includes(',');
  return [
    {
      value: isComma ? '.' : ',',
      label: `Thousands: ${example.replace(/\D/g, '')}`,
    },
    {
      value: isComma ? ',' : '.',
      label: `Decimal: just over ${parseInt(example, 10)}`,
    },
  ];
}

function getCategoryTitle({ source, label }: CategoryQuestion): string {
  const titles = {
    cell: `Which category is “${label}”?`,
    section: `Which category are the rows under “${label}”?`,
    none: 'Which category for rows without one?',
  };
  return titles[source];
}

function describeCategoryRows({
  rowCount,
  sampleNames,
}: CategoryQuestion): string {
  const names = `${sampleNames.join(', ')}${rowCount > sampleNames.length ? '…' : '.'}`;
  const hint = rowCount > 1 ? ' You can change single rows below.' : '';
  return `${formatCount(rowCount, 'row')}: ${names}${hint}`;
}

function Question({
  question,
  preview: { answers, updateAnswers },
}: {
  question: CsvQuestion;
  preview: ImportPreviewState;
}) {
  switch (question.kind) {
    case 'dateOrder':
      return (
        <QuestionCard
          title={`Which date is ${question.example}?`}
          detail="Your answer applies to every date that could be read both ways."
          choices={getDateChoices(question.example)}
          answer={answers.dateOrder}
          onAnswer={dateOrder => updateAnswers({ dateOrder })}
        />
      );
    case 'decimalSeparator':
      return (
        <QuestionCard
          title={`How much is ${question.example}?`}
          detail="Your answer applies to every number that could be read both ways."
          choices={getSeparatorChoices(question.example)}
          answer={answers.decimalSeparator}
          onAnswer={decimalSeparator => updateAnswers({ decimalSeparator })}
        />
      );
    case 'category':
      return (
        <QuestionCard
          title={getCategoryTitle(question)}
          detail={describeCategoryRows(question)}
          choices={CATEGORY_CHOICES}
          answer={answers.categories?.[question.key]}
          onAnswer={answer =>
            updateAnswers({
              categories: { ...answers.categories, [question.key]: answer },
            })
          }
        />
      );
    case 'columns':
      return null;
  }
}

export function QuestionSection({ preview }: { preview: ImportPreviewState }) {
  const questions = preview.result.questions.filter(
    ({ kind }) => kind !== 'columns',
  );
  if (questions.length === 0) {
    return null;
  }
  const openQuestions = questions.filter(({ answer }) => answer === null);
  const hiddenQuestions = new Set(
    openQuestions.slice(MAX_VISIBLE_OPEN_QUESTION_COUNT),
  );

  return (
    <View>
      <SectionHeader
        title="Questions"
        detail={
          openQuestions.length > 0
            ? `${formatCount(openQuestions.length, 'question')} left`
            : 'All answered'
        }
      />
      <View style={styles.cards}>
        {questions
          .filter(question => !hiddenQuestions.has(question))
          .map(question => (
            <Question
              key={question.kind === 'category' ? question.key : question.kind}
              question={question}
              preview={preview}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
