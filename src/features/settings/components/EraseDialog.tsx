import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/overlay/Dialog';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { useAppStore } from '@/hooks/useAppStore';
import { eraseAllData } from '@/store/erase';

const CONFIRMATION_WORD = 'ERASE';

interface EraseDialogProps {
  /** Says what will be lost. */
  message: string;
  onClose(): void;
}

export function EraseDialog({ message, onClose }: EraseDialogProps) {
  const store = useAppStore();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const isErasing = status === 'erasing';

  // Android's Back would close the dialog before it can report a failure.
  useEffect(
    () =>
      isErasing
        ? store.services.lifecycle.interceptBack(() => undefined)
        : undefined,
    [isErasing, store],
  );

  async function eraseData(): Promise<void> {
    setStatus('erasing');
    try {
      await eraseAllData(store);
      onClose();
      showToast('All data erased');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title="Erase all data?"
      message={`${message} Type ${CONFIRMATION_WORD} to confirm.`}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        isLabelHidden
        variant="mono"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        error={
          status === 'failed'
            ? 'Could not erase. Your data is unchanged; try again.'
            : undefined
        }
        onChangeText={setText}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          isDisabled={isErasing}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label="Erase"
          isDisabled={text.trim() !== CONFIRMATION_WORD}
          isBusy={isErasing}
          onPress={eraseData}
        />
      </ButtonRow>
    </Dialog>
  );
}
