import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useOverlays } from '@/components/overlay/useOverlays';
import {
  assignColumn,
  CSV_FIELDS,
  FIELD_HEADINGS,
  findMissingFields,
} from '@/domain/csv/columns';
import { getColumnLabel } from '@/domain/csv/sourceRows';
import type { ColumnMapping, CsvField, CsvTable } from '@/domain/csv/types';
import { formatCount } from '@/domain/formatting';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';

const NOT_IMPORTED = 'Not imported';

interface ColumnSectionProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

function describeMappingProblem(
  mapping: ColumnMapping,
  ignoredCount: number,
): string | null {
  const missingFields = findMissingFields(mapping);
  if (missingFields.length > 0) {
    return `Which column is which? Tap the ${missingFields.map(field => `one with the ${field}`).join(', then the ')}.`;
  }
  return ignoredCount > 0
    ? `${formatCount(ignoredCount, 'column is', 'columns are')} not imported. To keep one, tap it and choose a field or Notes.`
    : null;
}

export function ColumnSection({
  table,
  mapping,
  onChange,
}: ColumnSectionProps) {
  const overlays = useOverlays();
  const columns = table.columns
    .map(({ samples }, index) => ({
      index,
      samples,
      label: getColumnLabel(table, index),
      field: mapping[index] ?? null,
    }))
    .filter(({ samples, field }) => samples.length > 0 || field !== null);
  const ignoredCount = columns.filter(({ field }) => field === null).length;
  const problem = describeMappingProblem(mapping, ignoredCount);
  const [isExpanded, setIsExpanded] = useState(problem !== null);

  async function chooseField({
    index,
    label,
    field,
  }: (typeof columns)[number]): Promise<void> {
    const choice = await overlays.choose<CsvField | 'none'>({
      title: `Import “${label}” as`,
      selectedValue: field ?? 'none',
      choices: [
        ...CSV_FIELDS.map(value => ({ value, title: FIELD_HEADINGS[value] })),
        { value: 'none', title: NOT_IMPORTED },
      ],
    });
    if (choice !== null) {
      onChange(assignColumn(mapping, index, choice === 'none' ? null : choice));
    }
  }

  return (
    <View style={styles.section}>
      {problem && <Banner icon="help-circle-outline" message={problem} />}
      <ListSection
        title="Columns"
        detail={`${columns.length - ignoredCount} of ${columns.length} in use`}
      >
        {isExpanded ? (
          columns.map(column => {
            const fieldLabel = column.field
              ? FIELD_HEADINGS[column.field]
              : NOT_IMPORTED;
            return (
              <ListRow
                key={column.index}
                title={column.label}
                subtitle={column.samples.join(' · ') || 'Empty'}
                label={`Column ${column.label}: ${fieldLabel}`}
                trailing={
                  <View style={styles.field}>
                    <AppText
                      variant="label"
                      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                      align="right"
                      color={column.field ? 'primary' : 'textMuted'}
                      style={styles.fieldLabel}
                    >
                      {fieldLabel}
                    </AppText>
                    <Icon name="chevron-down" size={16} color="textMuted" />
                  </View>
                }
                onPress={() => chooseField(column)}
              />
            );
          })
        ) : (
          <ListRow
            icon="checkmark-outline"
            title="All columns recognised"
            subtitle="Check or change them"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '45%',
  },
  fieldLabel: { flexShrink: 1 },
});
