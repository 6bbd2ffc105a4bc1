import type { ComponentType } from 'react';

/** Android reports 'undetermined' after a refusal while it can still ask again. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface TorchControl {
  /** Never throws, and does not wait for the hardware. */
  setLit(isLit: boolean): void;
}

export interface TorchViewProps {
  /**
   * Called when the camera session has started and the torch can be driven.
   * Leaving the foreground or an interruption turns the torch off and ends
   * `torch`; the resumed session calls this again.
   */
  onReady(torch: TorchControl): void;
  /** Called when there is no torch, or the camera fails or is interrupted. */
  onUnavailable(): void;
}

export interface CameraViewProps {
  isTorchLit: boolean;
  /** Called when the camera fails or is interrupted. */
  onUnavailable(): void;
}

export interface ScannerViewProps extends CameraViewProps {
  /** Called for every frame that contains a code. */
  onScan(barcode: string): void;
}

export interface Shutter {
  /** Resolves the path of a resized temporary JPEG, which the caller removes. */
  capturePhoto(): Promise<string>;
}

export interface PhotoViewProps extends CameraViewProps {
  /** Called when the camera session has started. */
  onReady(shutter: Shutter): void;
}

/** Every view needs permission. Mount one at a time, on the focused screen. */
export interface Camera {
  getPermission(): CameraPermission;
  /** Never rejects. */
  requestPermission(): Promise<CameraPermission>;
  /** Refers to the back camera. Never rejects. */
  hasCamera(): Promise<boolean>;
  /** Never rejects. */
  hasTorch(): Promise<boolean>;
  /** A minimal camera session. Unmounting turns the torch off. */
  TorchView: ComponentType<TorchViewProps>;
  /** Fills its parent and reads EAN-13, EAN-8, UPC-A, UPC-E and Code 128. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Fills its parent and shows the whole frame that a photo captures. */
  PhotoView: ComponentType<PhotoViewProps>;
}
