/// <reference types="jest" />
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { queryClient } from '../../src/services/api';
import type { DeviceAdapters } from '../../src/services/device';
import { defaultResponses } from '../api/responses';
import { startCannedApi, type CannedApi, type CannedResponses } from '../api/server';
import { createFakeDeviceAdapters } from '../devices';
import { useFakeDevice } from '../devices/fakeDevice';

interface RenderOptions {
  responses?: CannedResponses;
  adapters?: Partial<DeviceAdapters>;
  isSignedIn?: boolean;
}

let cannedApi: CannedApi | undefined;

// Responses arrive over a real socket, at any time, so their state updates need `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
// A garbage-collection timer would keep Jest alive after the last test.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

// The app's clock and the navigator run on real timers, which fire between steps, outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  cleanup();
  cannedApi?.stop();
  queryClient.clear();
  useFakeDevice.setState(useFakeDevice.getInitialState());
  await AsyncStorage.clear();
});

/** Renders the whole app in English, on fake devices and the canned API. */
export async function renderApp({
  responses,
  adapters,
  isSignedIn = true,
}: RenderOptions = {}): Promise<CannedApi> {
  cannedApi = await startCannedApi({ ...defaultResponses, ...responses });
  const fakeAdapters = createFakeDeviceAdapters({
    apiUrl: cannedApi.url,
    deviceName: 'Test phone',
    locale: 'en-US',
  });
  if (isSignedIn) {
    await fakeAdapters.secureStorage.setItem(
      'session',
      JSON.stringify({ accessToken: 'token', scope: 'banking' })
    );
  }
  render(<App deviceAdapters={{ ...fakeAdapters, ...adapters }} />);
  return cannedApi;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function enterPin(pin = '246810'): Promise<void> {
  for (const digit of pin) {
    await pressButton(digit);
  }
}
