import type { PropsWithChildren } from 'react';

import { useServices } from '@/hooks/useAppStore';
import type { CameraProblem } from '@/hooks/useCameraAccess';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const TITLES: Record<CameraProblem, string> = {
  missing: 'No camera found',
  denied: 'Camera access is off',
  failed: 'Camera unavailable',
};

interface CameraProblemStateProps extends PropsWithChildren {
  problem: CameraProblem;
  /** Completes "a camera to …". */
  purpose: string;
  onRetry(): void;
}

/** Explains why the camera cannot run. `children` are the alternatives to it. */
export function CameraProblemState({
  problem,
  purpose,
  onRetry,
  children,
}: CameraProblemStateProps) {
  const { linking } = useServices();
  const messages: Record<CameraProblem, string> = {
    missing: `Stockdays needs a back camera to ${purpose}.`,
    denied: `Allow the camera in settings to ${purpose}. Pictures stay on this phone.`,
    failed: 'Another app may be using it. Close that app and try again.',
  };
  return (
    <EmptyState
      icon="camera-outline"
      title={TITLES[problem]}
      message={messages[problem]}
    >
      {problem === 'failed' ? (
        <Button label="Try again" onPress={onRetry} />
      ) : (
        <Button
          label="Open settings"
          variant={problem === 'denied' ? 'primary' : 'secondary'}
          onPress={linking.openSettings}
        />
      )}
      {children}
    </EmptyState>
  );
}
