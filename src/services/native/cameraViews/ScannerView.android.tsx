import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { ScannerViewProps } from '../../camera';
import { Viewfinder } from './Viewfinder';

// A new array would reconfigure the session, so this one is a constant.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
];

export function ScannerView({ onScan, ...viewProps }: ScannerViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(codes) {
      const barcode = codes.find(code => code.rawValue)?.rawValue;
      if (barcode) {
        onScan(barcode);
      }
    },
    // The error concerns one frame, and the next frame is analysed normally.
    onError() {},
  });
  return <Viewfinder {...viewProps} output={output} resizeMode="cover" />;
}
