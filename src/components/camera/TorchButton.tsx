import type { CameraAccess } from '@/hooks/useCameraAccess';

import { IconButton } from '../IconButton';

export function TorchButton({ access }: { access: CameraAccess }) {
  if (!access.canToggleTorch) {
    return null;
  }
  const { isTorchLit } = access.viewProps;
  return (
    <IconButton
      icon={isTorchLit ? 'flashlight' : 'flashlight-outline'}
      color={isTorchLit ? 'primary' : 'text'}
      label={isTorchLit ? 'Turn flashlight off' : 'Turn flashlight on'}
      onPress={access.toggleTorch}
    />
  );
}
