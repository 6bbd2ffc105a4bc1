import {
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';

import type { PhotoViewProps } from '../../camera';
import { saveResizedJpeg } from '../photoEncoding';
import { Viewfinder } from './Viewfinder';

/** Re-encodes, because the camera only approximates `targetResolution`. */
async function capturePhoto(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    return await saveResizedJpeg(await photo.toImageAsync());
  } finally {
    // Android stalls the next capture until this buffer is released.
    photo.dispose();
  }
}

export function PhotoView({ onReady, ...viewProps }: PhotoViewProps) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  return (
    <Viewfinder
      {...viewProps}
      output={output}
      resizeMode="contain"
      onReady={() => onReady({ capturePhoto: () => capturePhoto(output) })}
    />
  );
}
