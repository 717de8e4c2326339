import './preview.css';

import { useEffect, type KeyboardEvent, type ReactElement } from 'react';

import type { PermissionState } from '@/shared/device';

import { useFakeDeviceStore, type FakeDeviceState } from '../fakeDeviceStore';
import { syncDeviceState } from './setUpPreview';

const MIN_DESKTOP_WIDTH = 800;
const PERMISSION_STATES: PermissionState[] = ['undetermined', 'granted', 'denied', 'blocked'];
const PERMISSION_FIELDS = [
  ['locationPermission', 'Location'],
  ['cameraPermission', 'Camera'],
  ['pushPermission', 'Notifications'],
  ['promptResult', 'Prompt result'],
] as const;

export function isDesktopWindow(): boolean {
  return window.innerWidth >= MIN_DESKTOP_WIDTH;
}

function setDeviceState(state: Partial<FakeDeviceState>): void {
  window.frames[0]?.deviceControls.setDeviceState(state);
}

function applyPosition(input: HTMLInputElement): void {
  if (!input.validity.valid) return;
  const [lat, lon] = input.value.split(',').map(Number);
  setDeviceState({
    position: lat === undefined || lon === undefined ? null : { lat, lon, accuracyMeters: 10 },
  });
}

function scanOnEnter({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
  if (key === 'Enter') window.frames[0]?.deviceControls.scanQrCode(currentTarget.value);
}

/** Runs the app in a phone-sized iframe, so that modals and window dimensions match a phone's. */
export function DesktopPreview(): ReactElement {
  const state = useFakeDeviceStore();
  useEffect(() => syncDeviceState(), []);
  return (
    <main className="desktop-preview">
      <div className="phone-frame">
        <iframe title="Vialo" src={location.href} />
      </div>
      <aside>
        <h1>Fake device</h1>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={state.isOffline}
            onChange={(event) => setDeviceState({ isOffline: event.target.checked })}
          />
        </label>
        {PERMISSION_FIELDS.map(([key, label]) => (
          <label key={key}>
            {label}
            <select
              value={state[key]}
              onChange={(event) => setDeviceState({ [key]: event.target.value })}
            >
              {PERMISSION_STATES.map((permission) => (
                <option key={permission}>{permission}</option>
              ))}
            </select>
          </label>
        ))}
        <label>
          Position
          <input
            type="text"
            placeholder="lat, lon"
            pattern="-?\d+(\.\d+)?, *-?\d+(\.\d+)?"
            onBlur={(event) => applyPosition(event.target)}
          />
        </label>
        <label>
          Scan QR code
          <input type="text" placeholder="Text, then Enter" onKeyDown={scanOnEnter} />
        </label>
        <button onClick={() => void window.frames[0]?.deviceControls.fireDisruptionPush()}>
          Fire a disruption push
        </button>
      </aside>
    </main>
  );
}
