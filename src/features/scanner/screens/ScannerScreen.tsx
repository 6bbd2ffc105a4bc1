import { useIsFocused } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { CameraProblemState } from '@/components/camera/CameraProblemState';
import { TorchButton } from '@/components/camera/TorchButton';
import { Screen } from '@/components/Screen';
import { CloseButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useServices } from '@/hooks/useAppStore';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { RootScreenProps } from '@/types/navigation';

import { ManualCodeForm } from '../components/ManualCodeForm';
import { ScanFrame } from '../components/ScanFrame';
import { useScanHandlers } from '../hooks/useScanHandlers';

export function ScannerScreen({ route }: RootScreenProps<'Scanner'>) {
  const { camera } = useServices();
  const access = useCameraAccess(useIsFocused());
  const { handleFrame, handleTypedCode, openManualEntry } = useScanHandlers(
    route.params?.returnsToEditor ?? false,
  );
  const header = (
    <ScreenHeader
      title="Scan"
      left={<CloseButton />}
      right={<TorchButton access={access} />}
    />
  );

  if (access.problem !== null) {
    return (
      <ScrollScreen header={header}>
        <CameraProblemState
          problem={access.problem}
          purpose="scan barcodes"
          onRetry={access.retry}
        />
        <ManualCodeForm
          label="Enter code manually"
          onSubmit={handleTypedCode}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="secondary"
          icon="keypad-outline"
          label="Enter code manually"
          onPress={openManualEntry}
        />
      }
    >
      {access.isRunning && (
        <camera.ScannerView {...access.viewProps} onScan={handleFrame} />
      )}
      <ScanFrame />
    </Screen>
  );
}
