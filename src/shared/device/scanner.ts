import type { ComponentType } from 'react';

import type { PermissionState } from './permissionState';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly, with the same content, for as long as a QR code is in view. */
  onScan: (content: string) => void;
  onCameraError: () => void;
}

export interface Scanner {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Fills its parent with the back camera's preview. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
