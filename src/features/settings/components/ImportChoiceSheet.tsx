import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { StatRow } from '@/components/StatRow';
import type { ImportMode } from '@/domain/backupMerge';
import type { HouseholdCounts, ImportPreview } from '@/domain/backupPreview';
import { formatNumber } from '@/domain/formatting';

import {
  describeMerge,
  describeMissingPhotos,
  describeReplacement,
  describeResult,
  formatBackupDate,
  hasRecords,
} from '../backupText';

const MODE_LABELS: Record<ImportMode, string> = {
  merge: 'Merge',
  replace: 'Replace',
};

interface ModeRowProps {
  mode: ImportMode;
  /** Null when the mode would exceed a limit. */
  result: HouseholdCounts | null;
  selectedMode: ImportMode;
  onSelect(mode: ImportMode): void;
}

function ModeRow({ mode, result, selectedMode, onSelect }: ModeRowProps) {
  const isSelected = mode === selectedMode;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={mode === 'merge' ? 'git-merge-outline' : 'swap-horizontal-outline'}
      title={MODE_LABELS[mode]}
      subtitle={result ? describeResult(result) : 'Over the limit'}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      }
      onPress={() => onSelect(mode)}
    />
  );
}

function createStat(count: number, singular: string) {
  return {
    value: formatNumber(count),
    label: count === 1 ? singular : `${singular}s`,
  };
}

interface ImportChoiceSheetProps {
  preview: ImportPreview;
  onClose(mode: ImportMode | null): void;
}

export function ImportChoiceSheet({
  preview,
  onClose,
}: ImportChoiceSheetProps) {
  const { exportedAt, file, photoCount, missingPhotoCount, phone } = preview;
  const [mode, setMode] = useState<ImportMode>(
    phone && hasRecords(phone) ? 'merge' : 'replace',
  );
  const isMerging = mode === 'merge' && phone !== null;
  const isRefused = isMerging && phone.merge.refusal !== null;
  const isDestructive = !isMerging && (phone === null || hasRecords(phone));
  const isWarning = isRefused || isDestructive;
  const selection = { selectedMode: mode, onSelect: setMode };

  return (
    <Sheet
      title={`Backup from ${formatBackupDate(exportedAt)}`}
      onDismiss={() => onClose(null)}
    >
      <StatRow
        stats={[
          createStat(file.itemCount, 'item'),
          createStat(photoCount, 'photo'),
          createStat(file.memberCount, 'member'),
        ]}
      />
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-outline"
          message={`${describeMissingPhotos(missingPhotoCount)} Every item still imports.`}
        />
      )}
      <ListCard>
        {phone && (
          <ModeRow
            mode="merge"
            result={phone.merge.refusal === null ? phone.merge : null}
            {...selection}
          />
        )}
        <ModeRow mode="replace" result={file} {...selection} />
      </ListCard>
      <Banner
        icon={isWarning ? 'warning-outline' : 'information-circle-outline'}
        tone={isWarning ? 'danger' : 'primary'}
        message={isMerging ? describeMerge(phone) : describeReplacement(phone)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => onClose(null)}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={MODE_LABELS[mode]}
          isDisabled={isRefused}
          onPress={() => onClose(mode)}
        />
      </ButtonRow>
    </Sheet>
  );
}
