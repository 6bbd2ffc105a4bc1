import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { CATEGORY_ICONS } from '@/components/iconNames';
import { Touchable } from '@/components/Touchable';
import { setCategory } from '@/domain/itemForm/changes';
import type { ItemFormValues } from '@/domain/itemForm/values';
import { CATEGORY_LABELS } from '@/domain/labels';
import { CATEGORIES } from '@/domain/model';
import { colors, CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { useFormChange } from './itemForm';

export function CategoryField({ isUnitChosen }: { isUnitChosen: boolean }) {
  const applyChange = useFormChange();
  const selectedCategory = useWatch<ItemFormValues, 'category'>({
    name: 'category',
  });

  return (
    <Field label="Category">
      <ChipRow>
        {CATEGORIES.map(category => {
          const isSelected = category === selectedCategory;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={CATEGORY_LABELS[category]}
              aria-checked={isSelected}
              onPress={() =>
                applyChange(values =>
                  setCategory(values, category, isUnitChosen),
                )
              }
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Icon name={CATEGORY_ICONS[category]} size={20} color={color} />
              <AppText
                variant="small"
                color={color}
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              >
                {CATEGORY_LABELS[category]}
              </AppText>
            </Touchable>
          );
        })}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
