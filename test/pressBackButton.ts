import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the native event of Android's back button, which `BackHandler` passes to its listeners. */
export function pressBackButton(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
