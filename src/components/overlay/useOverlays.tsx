import { useContext, useMemo } from 'react';

import { Button } from '../Button';
import type { Tone } from '../IconCircle';
import { ChoiceSheet, type ChoiceOptions } from './ChoiceSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { Dialog, type DialogContent } from './Dialog';
import { OverlayStackContext, type OverlayStack } from './overlayStack';
import { PromptDialog, type PromptOptions } from './PromptDialog';

export interface Overlays extends Pick<OverlayStack, 'open' | 'dismissAll'> {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves null when the sheet is dismissed. */
  choose<Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  /** Resolves true after a successful submit. */
  prompt(options: PromptOptions): Promise<boolean>;
  showMessage(options: DialogContent & { tone?: Tone }): Promise<void>;
}

function createOverlays({ open, dismissAll }: OverlayStack): Overlays {
  return {
    open,
    dismissAll,
    async confirm(options) {
      return (
        (await open<boolean>(close => (
          <ConfirmDialog {...options} onClose={close} />
        ))) === true
      );
    },
    choose<Value>(options: ChoiceOptions<Value>) {
      return open<Value>(close => <ChoiceSheet {...options} onClose={close} />);
    },
    async prompt(options) {
      return (
        (await open<boolean>(close => (
          <PromptDialog {...options} onClose={close} />
        ))) === true
      );
    },
    async showMessage(options) {
      await open(close => (
        <Dialog {...options} onDismiss={() => close(null)}>
          <Button label="OK" onPress={() => close(null)} />
        </Dialog>
      ));
    },
  };
}

/** Overlays render outside the navigator, so their content cannot use navigation hooks. */
export function useOverlays(): Overlays {
  const stack = useContext(OverlayStackContext);
  if (stack === null) {
    throw new Error('useOverlays requires an OverlayHost');
  }
  return useMemo(() => createOverlays(stack), [stack]);
}
