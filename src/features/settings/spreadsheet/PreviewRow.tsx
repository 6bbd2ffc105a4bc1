import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CATEGORY_ICONS } from '@/components/iconNames';
import { ListRow } from '@/components/ListRow';
import { useOverlays } from '@/components/overlay/useOverlays';
import type { AcceptedRow, RejectedRow } from '@/domain/csv/types';
import { formatDate, formatNumber } from '@/domain/formatting';
import { CATEGORY_LABELS } from '@/domain/labels';
import { CATEGORIES, type Category, type ItemDraft } from '@/domain/model';
import { formatQuantity } from '@/domain/units';
import { COMPACT_MAX_FONT_SCALE, CONTROL_MAX_FONT_SCALE } from '@/theme';

import { NOTICE_TEXTS } from './noticeText';

const CATEGORY_CHOICES = CATEGORIES.map(value => ({
  value,
  title: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

function LineNumber({ value }: { value: number }) {
  return (
    <AppText
      variant="small"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      color="textMuted"
    >
      Line {value}
    </AppText>
  );
}

function describeDraft(draft: ItemDraft): string {
  const { kcalPerUnit, litresPerUnit, expiryDate } = draft;
  return [
    CATEGORY_LABELS[draft.category],
    formatQuantity(draft.quantity, draft.unit),
    kcalPerUnit !== null && `${formatNumber(kcalPerUnit, 3)} kcal each`,
    litresPerUnit !== null && `${formatNumber(litresPerUnit, 3)} L each`,
    expiryDate === null ? 'No expiry' : formatDate(expiryDate),
    draft.storageLocation,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface AcceptedRowViewProps {
  row: AcceptedRow;
  matchedItem: ItemDraft | undefined;
  onChangeCategory(category: Category): void;
}

export function AcceptedRowView({
  row,
  matchedItem,
  onChangeCategory,
}: AcceptedRowViewProps) {
  const overlays = useOverlays();
  const { draft, lineNumber, hasAnsweredCategory } = row;
  const summary = describeDraft(draft);
  const remarks = matchedItem
    ? `You have ${formatQuantity(matchedItem.quantity, matchedItem.unit)} of ${matchedItem.name}`
    : [
        ...new Set(row.notices.map(({ kind }) => NOTICE_TEXTS[kind].title)),
      ].join(' · ');

  async function chooseCategory(): Promise<void> {
    const category = await overlays.choose({
      title: `Category of ${draft.name}`,
      choices: CATEGORY_CHOICES,
      selectedValue: draft.category,
    });
    if (category !== null) {
      onChangeCategory(category);
    }
  }

  return (
    <ListRow
      icon={CATEGORY_ICONS[draft.category]}
      title={draft.name}
      label={`${draft.name}, line ${lineNumber}, ${summary}. Change category`}
      subtitle={
        <>
          {summary}
          {remarks !== '' && (
            <AppText
              variant="caption"
              color="primary"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {`\n${remarks}`}
            </AppText>
          )}
        </>
      }
      trailing={
        <>
          <LineNumber value={lineNumber} />
          {hasAnsweredCategory && (
            <Icon name="chevron-down" size={16} color="textMuted" />
          )}
        </>
      }
      onPress={hasAnsweredCategory ? chooseCategory : undefined}
    />
  );
}

export function RejectedRowView({
  row,
  isError,
}: {
  row: RejectedRow;
  isError: boolean;
}) {
  return (
    <ListRow
      icon={isError ? 'close-outline' : 'remove-outline'}
      tone={isError ? 'danger' : 'primary'}
      title={row.label}
      subtitle={row.reason}
      trailing={<LineNumber value={row.lineNumber} />}
    />
  );
}
