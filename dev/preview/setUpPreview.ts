import { z } from 'zod';

import { saveSession } from '@/shared/auth';
import { useSettingsStore, type Settings } from '@/shared/config';

import { deviceControls } from '../deviceControls';
import { useFakeDeviceStore } from '../fakeDeviceStore';
import { createFontScaleSetter } from './fontScale';
import { fakeSecureStorage } from './previewDeviceServices';

const API_URL_KEY = 'preview.apiUrl';
const DEVICE_STATE_KEY = 'preview.deviceState';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']).optional();
const searchParamsSchema = z.object({
  api: z.url().optional(),
  location: permissionSchema,
  push: permissionSchema,
  device: z.string().optional(),
});

const previewControls = {
  saveSession: (session: { accountId: string; token: string }) =>
    saveSession(fakeSecureStorage, session),
  setSettings: (settings: Partial<Settings>) => void useSettingsStore.setState(settings),
};

declare global {
  /** Used by the control panel and by Playwright. */
  interface Window {
    deviceControls: typeof deviceControls;
    previewControls: typeof previewControls & { setFontScale: (scale: number) => void };
  }
}

/** Keeps the fake device's state across reloads, and equal in the control panel and its iframe. */
export function syncDeviceState(): void {
  function loadDeviceState(): void {
    useFakeDeviceStore.setState(JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY) ?? '{}'));
  }
  loadDeviceState();
  addEventListener('storage', loadDeviceState);
  useFakeDeviceStore.subscribe((state) =>
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );
}

// React Navigation would turn the preview's own parameters into route params.
function takeSearchParams(): z.infer<typeof searchParamsSchema> {
  const url = new URL(location.href);
  const searchParams = searchParamsSchema.parse(Object.fromEntries(url.searchParams));
  Object.keys(searchParams).forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return searchParams;
}

/** Applies the `api`, `device`, `location` and `push` URL parameters and exposes the controls. */
export function setUpPreview(): { apiUrl: string | null } {
  const searchParams = takeSearchParams();
  syncDeviceState();
  if (searchParams.api) sessionStorage.setItem(API_URL_KEY, searchParams.api);
  if (searchParams.device) useFakeDeviceStore.setState(JSON.parse(searchParams.device));
  if (searchParams.location)
    useFakeDeviceStore.setState({ locationPermission: searchParams.location });
  if (searchParams.push) useFakeDeviceStore.setState({ pushPermission: searchParams.push });
  window.deviceControls = deviceControls;
  window.previewControls = { ...previewControls, setFontScale: createFontScaleSetter() };
  return { apiUrl: sessionStorage.getItem(API_URL_KEY) };
}
