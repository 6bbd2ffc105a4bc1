import { useState } from 'react';
import { ValidationError } from 'yup';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField, type TextFieldProps } from '../TextField';
import { getSaveFailureMessage } from '../toast';
import { Dialog, type DialogContent } from './Dialog';

export interface PromptOptions extends DialogContent {
  field: Pick<
    TextFieldProps,
    | 'label'
    | 'placeholder'
    | 'suffix'
    | 'keyboardType'
    | 'autoCapitalize'
    | 'variant'
  >;
  initialText?: string;
  /**
   * Validates and saves `text`. When it throws, the dialog stays open and shows
   * the message of a yup ValidationError, or the save failure message.
   */
  onSubmit(text: string): Promise<unknown> | void;
}

interface PromptDialogProps extends PromptOptions {
  onClose(isSubmitted: boolean): void;
}

export function PromptDialog({
  field,
  initialText = '',
  onSubmit,
  onClose,
  ...content
}: PromptDialogProps) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitText(): Promise<void> {
    try {
      await onSubmit(text.trim());
      onClose(true);
    } catch (error) {
      setErrorMessage(
        error instanceof ValidationError
          ? error.message
          : getSaveFailureMessage(error),
      );
    }
  }

  return (
    <Dialog {...content}>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        error={errorMessage}
        onChangeText={nextText => {
          setText(nextText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => onClose(false)}
        />
        <Button label="Save" onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
