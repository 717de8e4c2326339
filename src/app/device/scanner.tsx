import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/shared/device';

import { toPermissionState } from './permissionState';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ isTorchOn, onScan, onCameraError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onCameraError()}
    />
  );
}

export const scanner: Scanner = {
  async getPermissionState() {
    return toPermissionState(await Camera.getCameraPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionState(await Camera.requestCameraPermissionsAsync());
  },

  ScannerView,
};
