import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppState } from 'react-native';

import {
  cameraFactory,
  objectOutput,
  session,
} from '../../../../test/nativeCameraMock';
import type { ScannerViewProps } from '../../camera';
import { ScannerView as AndroidScannerView } from './ScannerView.android';
import { ScannerView as IosScannerView } from './ScannerView.ios';

jest.mock(
  'react-native-nitro-modules',
  () => require('../../../../test/nativeCameraMock').nitroModulesMock,
);

const onScan = jest.fn();
const onUnavailable = jest.fn();

function createView(
  View: ComponentType<ScannerViewProps>,
  isTorchLit: boolean = false,
): ReactElement {
  return (
    <View
      isTorchLit={isTorchLit}
      onScan={onScan}
      onUnavailable={onUnavailable}
    />
  );
}

async function renderScanner(
  View: ComponentType<ScannerViewProps>,
): Promise<void> {
  render(createView(View));
  await act(async () => {});
}

function emitIosFrame(values: (string | undefined)[]): void {
  const [listener] = objectOutput.setOnObjectsScannedCallback.mock.lastCall;
  listener(values.map(value => ({ value })));
}

function emitAndroidFrame(values: (string | undefined)[]): void {
  const [options] = cameraFactory.createBarcodeScannerOutput.mock.lastCall;
  options.onBarcodeScanned(values.map(rawValue => ({ rawValue })));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe.each([
  ['iOS', IosScannerView, emitIosFrame],
  ['Android', AndroidScannerView, emitAndroidFrame],
])('on %s', (_platform, View, emitFrame) => {
  it('reports the first code of a frame that has a value', async () => {
    await renderScanner(View);

    emitFrame([undefined, '5000112637922', '01234565']);

    expect(onScan.mock.calls).toEqual([['5000112637922']]);
  });

  it('reports nothing for a frame without a code', async () => {
    await renderScanner(View);

    emitFrame([]);

    expect(onScan).not.toHaveBeenCalled();
  });

  it('does not reconfigure the session when the torch is toggled', async () => {
    await renderScanner(View);
    session.configure.mockClear();

    screen.rerender(createView(View, true));

    expect(session.configure).not.toHaveBeenCalled();
  });

  it('is unavailable when the session cannot be configured', async () => {
    session.configure.mockRejectedValueOnce(new Error('No back camera'));

    await renderScanner(View);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

it('enables four code types on iOS, where EAN-13 covers UPC-A', async () => {
  await renderScanner(IosScannerView);

  expect(cameraFactory.createObjectOutput).toHaveBeenCalledWith({
    enabledObjectTypes: ['ean-13', 'ean-8', 'upc-e', 'code-128'],
  });
});

it('enables five barcode formats on Android', async () => {
  await renderScanner(AndroidScannerView);

  expect(
    cameraFactory.createBarcodeScannerOutput.mock.lastCall[0],
  ).toMatchObject({
    barcodeFormats: ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128'],
  });
});

it('does not create the iOS object output on Android', async () => {
  await renderScanner(AndroidScannerView);

  expect(cameraFactory.createObjectOutput).not.toHaveBeenCalled();
});
