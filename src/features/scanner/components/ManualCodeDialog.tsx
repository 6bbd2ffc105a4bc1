import { Dialog } from '@/components/overlay/Dialog';

import { ManualCodeForm } from './ManualCodeForm';

export function ManualCodeDialog({
  onClose,
}: {
  onClose(barcode: string | null): void;
}) {
  return (
    <Dialog icon="keypad-outline" title="Enter code manually">
      <ManualCodeForm
        label="Barcode"
        autoFocus
        onSubmit={onClose}
        onCancel={() => onClose(null)}
      />
    </Dialog>
  );
}
