import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { Field } from '@/components/Field';
import { Stepper } from '@/components/Stepper';
import { formatEditableNumber } from '@/domain/formatting';
import { adjustQuantity } from '@/domain/item';
import {
  parseNumberField,
  type ItemFormValues,
} from '@/domain/itemForm/values';
import { MAX_QUANTITY } from '@/domain/limits';

import { useFieldWidth } from './FieldRow';

const BUTTONS_WIDTH = 100;
const DIGIT_WIDTH = 12;
const MIN_DIGIT_COUNT = 4;

export function QuantityField() {
  const { field, fieldState } = useController<ItemFormValues, 'quantity'>({
    name: 'quantity',
  });
  const width = useFieldWidth(
    BUTTONS_WIDTH,
    DIGIT_WIDTH * Math.max(field.value.length, MIN_DIGIT_COUNT),
  );
  // NaN, for text that is not a number, disables both buttons.
  const quantity = parseNumberField(field.value) ?? 0;

  return (
    <Field label="Quantity" error={fieldState.error?.message} style={width}>
      <Stepper
        decrementLabel="Decrease quantity"
        incrementLabel="Increase quantity"
        canDecrement={quantity > 0}
        canIncrement={quantity + 1 <= MAX_QUANTITY}
        hasError={fieldState.invalid}
        onStep={delta =>
          field.onChange(formatEditableNumber(adjustQuantity(quantity, delta)))
        }
      >
        <AppTextInput
          ref={field.ref}
          aria-label="Quantity"
          variant="figure"
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
      </Stepper>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
