import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/domain/formatting';
import { addMonthsToDate } from '@/domain/isoDate';
import type { ItemFormValues } from '@/domain/itemForm/values';
import type { IsoDate } from '@/domain/model';
import { useServices } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';
import { colors, CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { FieldRow, useFieldWidth } from './FieldRow';
import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';

const SHORTCUTS = [
  { label: '+6 months', monthCount: 6 },
  { label: '+1 year', monthCount: 12 },
  { label: '+2 years', monthCount: 24 },
  { label: '+5 years', monthCount: 60 },
];

const CONTROL_WIDTH = 54;
const TEXT_WIDTH = 100;

export function ExpiryFields() {
  const { DatePicker } = useServices();
  const today = useToday();
  const applyChange = useFormChange();
  const width = useFieldWidth(CONTROL_WIDTH, TEXT_WIDTH);
  const { field, fieldState } = useController<ItemFormValues, 'expiryDate'>({
    name: 'expiryDate',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isPending = useWatch<ItemFormValues, 'isExpiryPending'>({
    name: 'isExpiryPending',
  });
  const emptyText = isPending ? 'Set new date' : 'No expiry';
  const text = field.value === null ? emptyText : formatDate(field.value);

  function selectDate(expiryDate: IsoDate | null): void {
    setIsPickerOpen(false);
    applyChange(values => ({ ...values, expiryDate, isExpiryPending: false }));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.group}>
      <FieldRow>
        <Field label="Expires" error={fieldState.error?.message} style={width}>
          <Touchable
            aria-label={`Expires: ${text}`}
            onPress={openPicker}
            style={[
              styles.box,
              isPending && styles.pending,
              fieldState.invalid && styles.error,
            ]}
          >
            <AppText
              color={isPending ? 'primary' : 'text'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {text}
            </AppText>
            <Icon name="calendar-outline" size={20} color="textMuted" />
          </Touchable>
        </Field>
        <FormTextField
          name="reminderDays"
          label="Remind me"
          suffix="days before"
          keyboardType="number-pad"
          selectTextOnFocus
          style={width}
        />
      </FieldRow>
      <ChipRow>
        <Chip
          label="None"
          isSelected={field.value === null && !isPending}
          onPress={() => selectDate(null)}
        />
        {SHORTCUTS.map(({ label, monthCount }) => {
          const date = addMonthsToDate(today, monthCount);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={field.value === date}
              onPress={() => selectDate(date)}
            />
          );
        })}
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          title="Expiry date"
          initialDate={field.value ?? today}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, marginBottom: -spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  pending: { borderColor: colors.primary },
  error: { borderColor: colors.danger },
});
