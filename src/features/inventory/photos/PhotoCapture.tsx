import { useState } from 'react';

import { Button } from '@/components/Button';
import { CameraProblemState } from '@/components/camera/CameraProblemState';
import { TorchButton } from '@/components/camera/TorchButton';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/hooks/useAppStore';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { Shutter } from '@/services/camera';

import { ShutterButton } from './ShutterButton';

interface PhotoCaptureProps {
  /** Receives the temporary file, also when the view closed during the capture. */
  onCapture(path: string): void;
  onChooseLibrary(): void;
  onClose(): void;
}

export function PhotoCapture({
  onCapture,
  onChooseLibrary,
  onClose,
}: PhotoCaptureProps) {
  const { camera, haptics } = useServices();
  const access = useCameraAccess(true);
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (shutter === null) {
      return;
    }
    setIsCapturing(true);
    haptics.playTap();
    try {
      onCapture(await shutter.capturePhoto());
      onClose();
    } catch {
      showErrorToast('Could not take the photo. Try again.');
      setIsCapturing(false);
    }
  }

  const header = (
    <ScreenHeader
      title="Take photo"
      left={<IconButton icon="close" label="Close camera" onPress={onClose} />}
      right={<TorchButton access={access} />}
    />
  );

  if (access.problem !== null) {
    return (
      <ScrollScreen header={header}>
        <CameraProblemState
          problem={access.problem}
          purpose="photograph labels"
          onRetry={access.retry}
        >
          <Button
            variant="text"
            label="Choose from library"
            onPress={onChooseLibrary}
          />
        </CameraProblemState>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ShutterButton
          isReady={access.isRunning && shutter !== null}
          isBusy={isCapturing}
          onPress={capturePhoto}
        />
      }
    >
      {access.isRunning && (
        <camera.PhotoView {...access.viewProps} onReady={setShutter} />
      )}
    </Screen>
  );
}
