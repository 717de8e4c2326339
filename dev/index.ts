import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { nativeDeviceServices } from '@/app/device/nativeDeviceServices';
import type { DeviceServices } from '@/shared/device';

import { DevelopmentApp } from './DevelopmentApp';
import { registerDeviceMenu } from './deviceMenu';
import { openFakeSystemSettings } from './deviceControls';
import { fakeLocation } from './fakeLocation';
import { fakePush } from './fakePush';
import { pollPushSimulator } from './pollPushSimulator';
import { DesktopPreview, isDesktopWindow } from './preview/DesktopPreview';
import { previewDeviceServices } from './preview/previewDeviceServices';
import { setUpPreview } from './preview/setUpPreview';

const phoneDeviceServices: DeviceServices = {
  ...nativeDeviceServices,
  location: fakeLocation,
  push: fakePush,
};

function getApiUrl(hostname: string): string {
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

function registerApp(apiUrl: string, deviceServices: DeviceServices): void {
  pollPushSimulator(apiUrl);
  registerRootComponent(() => createElement(DevelopmentApp, { apiUrl, deviceServices }));
}

if (Platform.OS !== 'web') {
  // The API runs on the machine that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  registerDeviceMenu();
  registerApp(getApiUrl(hostname), phoneDeviceServices);
} else if (isDesktopWindow()) {
  registerRootComponent(DesktopPreview);
} else {
  const { apiUrl } = setUpPreview();
  registerApp(apiUrl ?? getApiUrl(location.hostname), {
    ...phoneDeviceServices,
    ...previewDeviceServices,
    openSystemSettings: openFakeSystemSettings,
  });
}
