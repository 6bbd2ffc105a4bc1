// Metro resolves ScannerView.ios.tsx or ScannerView.android.tsx. They are two
// files because each platform's scanner library throws on the other.
export { ScannerView } from './ScannerView.ios';
