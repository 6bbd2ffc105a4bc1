import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ItemRow } from '@/components/ItemRow';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { findBatchToUse, sortBatches } from '@/domain/barcodeBatches';
import { formatCount } from '@/domain/formatting';
import type { Item } from '@/domain/model';
import { useToday } from '@/hooks/useToday';
import { CONTROL_MAX_FONT_SCALE } from '@/theme';

/** More rows would push the buttons off a small screen. */
const MAX_LISTED_BATCHES = 3;

export interface KnownItemChoice {
  action: 'addAnother' | 'edit' | 'consume' | 'showAll';
  item: Item;
}

interface KnownItemSheetProps {
  batches: readonly Item[];
  onClose(choice: KnownItemChoice | null): void;
}

function getHint(batchCount: number, canConsume: boolean): string | null {
  if (!canConsume) {
    return 'None to use: this item is expired or used up.';
  }
  return batchCount > 1
    ? '“Use one” takes from the top batch. Tap a batch to edit.'
    : null;
}

export function KnownItemSheet({ batches, onClose }: KnownItemSheetProps) {
  const today = useToday();
  const listedBatches = sortBatches(batches, today).slice(
    0,
    MAX_LISTED_BATCHES,
  );
  const batchToUse = findBatchToUse(batches, today);
  const hint = getHint(batches.length, batchToUse !== null);

  function choose(
    action: KnownItemChoice['action'],
    item: Item | null | undefined,
  ): void {
    onClose(item ? { action, item } : null);
  }

  return (
    <Sheet title="Already in your inventory" onDismiss={() => onClose(null)}>
      <ListCard>
        {listedBatches.map(batch => (
          <ItemRow
            key={batch.id}
            item={batch}
            today={today}
            showsIcon
            onPress={() => choose('edit', batch)}
          />
        ))}
        {batches.length > MAX_LISTED_BATCHES && (
          <ListRow
            title={`See all ${formatCount(batches.length, 'batch', 'batches')}`}
            onPress={() => choose('showAll', listedBatches[0])}
          />
        )}
      </ListCard>
      {hint !== null && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {hint}
        </AppText>
      )}
      <Button
        label="Add another of this"
        onPress={() => choose('addAnother', listedBatches[0])}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Edit existing"
          onPress={() => choose('edit', listedBatches[0])}
        />
        <Button
          variant="secondary"
          label="Use one"
          isDisabled={batchToUse === null}
          onPress={() => choose('consume', batchToUse)}
        />
      </ButtonRow>
    </Sheet>
  );
}
