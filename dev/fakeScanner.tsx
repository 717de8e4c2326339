import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/shared/device';

import { answerPermissionPrompt, useFakeDeviceStore } from './fakeDeviceStore';

const scanHandlers = new Set<ScannerViewProps['onScan']>();

/** Acts as a QR code in front of the camera. Does nothing while the camera is off. */
export function scanQrCode(content: string): void {
  scanHandlers.forEach((onScan) => onScan(content));
}

function ScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  useEffect(() => {
    scanHandlers.add(onScan);
    return () => void scanHandlers.delete(onScan);
  }, [onScan]);

  const backgroundColor = isTorchOn ? '#A9B1BD' : '#4B5563';
  return <View testID="camera-preview" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}

export const fakeScanner: Scanner = {
  getPermissionState: async () => useFakeDeviceStore.getState().cameraPermission,
  requestPermission: async () => answerPermissionPrompt('cameraPermission'),
  ScannerView,
};
