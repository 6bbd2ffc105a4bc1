import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/TextField';
import type { ItemFormValues } from '@/domain/itemForm/values';

type TextFieldName =
  | 'name'
  | 'unit'
  | 'amountPerUnit'
  | 'reminderDays'
  | 'storageLocation'
  | 'barcode'
  | 'notes';

/** A TextField bound to the item form. An `onChangeText` prop replaces the default update. */
export function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: TextFieldName }) {
  const { field, fieldState } = useController<ItemFormValues, TextFieldName>({
    name,
  });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
