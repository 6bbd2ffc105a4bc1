import { formatCount } from '@/domain/formatting';

import { formatLineNumbers } from './noticeText';
import { QuestionCard } from './QuestionCard';
import type { ImportPreviewState } from './useImportPreview';

const CHOICES = [
  { value: false, label: 'Skip matches' },
  { value: true, label: 'Add them again' },
];

export function MatchQuestion({ preview }: { preview: ImportPreviewState }) {
  const lineNumbers = preview.plan.matchedRows.map(row => row.lineNumber);
  if (lineNumbers.length === 0) {
    return null;
  }
  return (
    <QuestionCard
      title={`${formatCount(lineNumbers.length, 'row matches an item', 'rows match items')} you already have`}
      detail={`Same name or barcode, and same expiry date. The items you have stay as they are.\n${formatLineNumbers(lineNumbers)}`}
      choices={CHOICES}
      answer={preview.includesMatches}
      onAnswer={preview.setIncludesMatches}
    />
  );
}
