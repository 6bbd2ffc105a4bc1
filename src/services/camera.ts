import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface TorchControl {
  /** Never throws, and does not wait for the hardware. */
  setLit(isLit: boolean): void;
}

export interface TorchViewProps {
  /** Called when the camera session has started and the torch can be driven. */
  onReady(torch: TorchControl): void;
  /** Called when there is no torch, or the camera fails or is interrupted. */
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  hasTorch(): boolean;
  /** A minimal camera session. Needs permission; unmounting turns the torch off. */
  TorchView: ComponentType<TorchViewProps>;
}
