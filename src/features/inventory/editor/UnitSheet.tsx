import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { Sheet } from '@/components/overlay/Sheet';
import type { Category } from '@/domain/model';
import { SUGGESTED_UNITS } from '@/domain/units';

interface UnitSheetProps {
  category: Category;
  selectedUnit: string;
  onClose(unit: string | null): void;
}

export function UnitSheet({ category, selectedUnit, onClose }: UnitSheetProps) {
  return (
    <Sheet title="Unit" onDismiss={() => onClose(null)}>
      <ChipGroup>
        {SUGGESTED_UNITS[category].map(unit => (
          <Chip
            key={unit}
            label={unit === 'gal' ? 'gal (US)' : unit}
            isSelected={unit === selectedUnit}
            onPress={() => onClose(unit)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" color="textMuted">
        For any other unit, type it in the field.
      </AppText>
    </Sheet>
  );
}
