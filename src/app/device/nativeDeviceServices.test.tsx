import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as NetInfo from '@react-native-community/netinfo';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { FormattersProvider } from '@/shared/lib';

import { nativeDeviceServices } from './nativeDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, data) => globalThis.crypto.subtle.digest(algorithm, data),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

const { crypto, DateTimePicker, fileSharing, network, secureStorage } = nativeDeviceServices;

it('computes the SHA-256 test vector of FIPS 180', async () => {
  const digest = await crypto.digestSha256(new TextEncoder().encode('abc'));

  expect(Buffer.from(digest).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('stores secrets for this device only', async () => {
  await secureStorage.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe('network', () => {
  it('treats an unknown state as connected', () => {
    const onChange = jest.fn();
    network.subscribe(onChange);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    [null, false, true].forEach((isConnected) => emitState({ isConnected }));

    expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
  });

  it("disables NetInfo's requests to a third-party server", () => {
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

describe('file sharing', () => {
  async function shareFile() {
    await fileSharing.shareFile({
      fileName: 'export.json',
      mimeType: 'application/json',
      content: '{}',
    });
    return new File(jest.mocked(shareAsync).mock.lastCall[0]);
  }

  it('shares a file with the given content', async () => {
    const file = await shareFile();

    expect(await file.text()).toBe('{}');
  });

  it('deletes the files that it shared', async () => {
    const file = await shareFile();

    fileSharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });
});

describe('the date and time picker', () => {
  const minimumDate = new Date('2027-03-16T08:41:00+01:00');

  async function pickTime(pickedDate: Date) {
    const onChange = jest.fn();
    await renderAsync(
      <FormattersProvider timeZone="Europe/Paris" currency="EUR">
        <DateTimePicker
          value={minimumDate}
          minimumDate={minimumDate}
          timeZone="Europe/Paris"
          onChange={onChange}
        />
      </FormattersProvider>,
    );
    if (Platform.OS === 'android') fireEvent.press(screen.getByText('08:41'));
    const pickerProps =
      Platform.OS === 'android'
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : screen.root.findByType('NativeDateTimePicker').props;
    pickerProps.onValueChange({}, pickedDate);
    return { onChange, pickerProps };
  }

  it("picks the time in the region's time zone", async () => {
    const pickedDate = new Date('2027-03-16T09:00:00+01:00');

    const { onChange, pickerProps } = await pickTime(pickedDate);

    expect(pickerProps.timeZoneName).toBe('Europe/Paris');
    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  it("applies the minimum, which Android's time dialog lacks", async () => {
    const { onChange, pickerProps } = await pickTime(new Date('2027-03-16T07:00:00+01:00'));

    const appliedMinimum = Platform.select({
      android: onChange.mock.lastCall[0],
      ios: pickerProps.minimumDate,
    });
    expect(appliedMinimum).toEqual(minimumDate);
  });
});
