import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { ScannerViewProps } from '../../camera';
import { Viewfinder } from './Viewfinder';

// iOS reports UPC-A as EAN-13 with a leading zero. A new array would
// reconfigure the session, so this one is a constant.
const CODE_TYPES: ScannedObjectType[] = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
];

export function ScannerView({ onScan, ...viewProps }: ScannerViewProps) {
  const output = useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      const barcode = objects
        .filter(isScannedCode)
        .find(code => code.value)?.value;
      if (barcode) {
        onScan(barcode);
      }
    },
  });
  return <Viewfinder {...viewProps} output={output} resizeMode="cover" />;
}
