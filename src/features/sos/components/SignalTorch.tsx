import { useEffect } from 'react';

import { useServices } from '@/hooks/useAppStore';

import type { SosSignal } from '../sosSignal';

/** Runs the camera session, and hands its torch to `signal` while mounted. */
export function SignalTorch({ signal }: { signal: SosSignal }) {
  const { TorchView } = useServices().camera;

  useEffect(() => () => signal.detachTorch('starting'), [signal]);

  return (
    <TorchView
      onReady={signal.attachTorch}
      onUnavailable={() => signal.detachTorch('unavailable')}
    />
  );
}
