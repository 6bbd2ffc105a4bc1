import { useWatch } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { hasWrongCheckDigit } from '@/domain/barcode';
import type { ItemFormValues } from '@/domain/itemForm/values';
import { CHECK_DIGIT_HINT } from '@/domain/labels';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { FormTextField } from './FormTextField';

export function BarcodeField() {
  const navigation = useRootNavigation();
  const barcode = useWatch<ItemFormValues, 'barcode'>({ name: 'barcode' });
  return (
    <FormTextField
      name="barcode"
      label="Barcode"
      variant="mono"
      autoCapitalize="none"
      autoCorrect={false}
      hint={hasWrongCheckDigit(barcode) ? CHECK_DIGIT_HINT : undefined}
      control={
        <IconButton
          icon="barcode-outline"
          color="primary"
          label="Scan the barcode"
          onPress={() =>
            navigation.navigate('Scanner', { returnsToEditor: true })
          }
        />
      }
    />
  );
}
