import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog, type DialogContent } from './Dialog';

export interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose(isConfirmed: boolean | null): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
  ...content
}: ConfirmDialogProps) {
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Dialog {...content} tone={tone} onDismiss={() => onClose(null)}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel}
          onPress={() => onClose(false)}
        />
        <Button
          variant={tone}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
