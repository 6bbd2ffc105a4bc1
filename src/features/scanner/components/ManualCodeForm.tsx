import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ValidationError } from 'yup';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { TextField } from '@/components/TextField';
import { hasWrongCheckDigit } from '@/domain/barcode';
import { CHECK_DIGIT_HINT } from '@/domain/labels';
import { itemDraftSchema } from '@/domain/validation';
import { spacing } from '@/theme';

interface ManualCodeFormProps {
  label: string;
  autoFocus?: boolean;
  onSubmit(barcode: string): void;
  /** Adds a Cancel button. */
  onCancel?(): void;
}

function findBarcodeError(barcode: string): string | undefined {
  if (barcode === '') {
    return 'Type the code printed under the bars';
  }
  try {
    itemDraftSchema.validateSyncAt('barcode', { barcode }, { strict: true });
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}

export function ManualCodeForm({
  label,
  autoFocus,
  onSubmit,
  onCancel,
}: ManualCodeFormProps) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitCode(): void {
    const barcode = text.trim();
    const message = findBarcodeError(barcode);
    setErrorMessage(message);
    if (message === undefined) {
      setText('');
      onSubmit(barcode);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        icon="barcode-outline"
        placeholder="Code under the bars"
        variant="mono"
        // Code 128 can contain letters, so a number pad is not enough.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        autoFocus={autoFocus}
        value={text}
        error={errorMessage}
        hint={hasWrongCheckDigit(text) ? CHECK_DIGIT_HINT : undefined}
        onChangeText={nextText => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitCode}
      />
      <ButtonRow>
        {onCancel && (
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
        )}
        <Button
          variant={onCancel || text !== '' ? 'primary' : 'secondary'}
          label="Continue"
          onPress={submitCode}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
