import DatePicker from 'react-native-date-picker';

import { toIsoDate, toLocalDate } from '@/domain/isoDate';
import { MIN_EXPIRY_DATE } from '@/domain/limits';
import { colors } from '@/theme';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // The picker keeps the time of day. Noon stays on its date in any daylight-saving offset.
  const date = toLocalDate(initialDate);
  date.setHours(12);

  return (
    <DatePicker
      modal
      open
      mode="date"
      theme="dark"
      title={title}
      date={date}
      minimumDate={toLocalDate(MIN_EXPIRY_DATE)}
      buttonColor={colors.primary}
      dividerColor={colors.primary}
      onConfirm={pickedDate => onConfirm(toIsoDate(pickedDate))}
      onCancel={onCancel}
    />
  );
}
