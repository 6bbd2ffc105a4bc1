import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Dialog } from '@/components/overlay/Dialog';
import { TextField } from '@/components/TextField';
import { isIsoDate } from '@/domain/isoDate';
import { MIN_EXPIRY_DATE } from '@/domain/limits';
import type { DatePickerProps } from '@/services/datePicker';

/** Takes a typed date where a phone shows wheels. Like them, it confirms only valid dates. */
export function FakeDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [text, setText] = useState(initialDate);
  const isValid = isIsoDate(text) && text >= MIN_EXPIRY_DATE;
  return (
    <Modal transparent onRequestClose={onCancel}>
      <Dialog icon="calendar-outline" title={title} onDismiss={onCancel}>
        <TextField
          label="Date (yyyy-mm-dd)"
          variant="mono"
          value={text}
          onChangeText={setText}
        />
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
          <Button
            label="Confirm"
            isDisabled={!isValid}
            onPress={() => onConfirm(text)}
          />
        </ButtonRow>
      </Dialog>
    </Modal>
  );
}
