import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { CATEGORY_ICONS } from '@/components/iconNames';
import { Touchable } from '@/components/Touchable';
import { setCategory } from '@/domain/itemForm/changes';
import type { ItemFormValues } from '@/domain/itemForm/values';
import { CATEGORY_LABELS } from '@/domain/labels';
import { CATEGORIES, type Category } from '@/domain/model';
import { colors, CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { useFormChange } from './itemForm';

/** The tiles wrap by group, so that a narrow screen leaves none alone on a line. */
const CATEGORY_GROUPS = [CATEGORIES.slice(0, 2), CATEGORIES.slice(2)];

export function CategoryField() {
  const applyChange = useFormChange();
  const selectedCategory = useWatch<ItemFormValues, 'category'>({
    name: 'category',
  });

  function renderTile(category: Category) {
    const isSelected = category === selectedCategory;
    const color = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={category}
        role="radio"
        aria-label={CATEGORY_LABELS[category]}
        aria-checked={isSelected}
        onPress={() => applyChange(values => setCategory(values, category))}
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
  }

  return (
    <Field label="Category">
      <View style={styles.groups}>
        {CATEGORY_GROUPS.map(group => (
          <View
            key={group[0]}
            style={[styles.group, { flexGrow: group.length }]}
          >
            {group.map(renderTile)}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  group: { flexDirection: 'row', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
