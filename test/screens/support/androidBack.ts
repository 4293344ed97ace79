import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares the test under the Android preset only, because iOS has no Back button. */
export function itOnAndroid(title: string, runTest: () => Promise<void>): void {
  if (Platform.OS === 'android') it(title, runTest);
}

/** Emits the native event, so React Native's own BackHandler orders the listeners. */
export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
