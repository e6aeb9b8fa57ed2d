import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { Refusal } from '../../../dev/api/server';
import { useFakeDeviceLock } from '../../../dev/devices/deviceLock';
import { useFakeDevice } from '../../../dev/devices/fakeDevice';
import { files } from '../../../dev/devices/files';
import { enterPin, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { usePreferences } from '../../services/preferences';
import { endSession, startSession } from '../../services/session';

const HOME_TEXT = 'Recent transactions';
const LOCK_TEXT = 'Enter your PIN to open Wafira.';

let uptimeMilliseconds = 0;
const adapters = { uptime: { getMilliseconds: () => uptimeMilliseconds } };

/** Advances the uptime only, as when the wall clock is set back by the same duration. */
async function leaveApp(durationMinutes: number) {
  const changeState = (state: AppStateStatus) =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  await act(async () => {
    changeState('background');
    uptimeMilliseconds += durationMinutes * 60_000;
    changeState('active');
  });
}

async function renderUnlockedApp() {
  const api = await renderApp({
    adapters,
    responses: { 'POST /pin/verify': undefined, 'PUT /profile/language': undefined },
  });
  await screen.findByText(HOME_TEXT);
  return api;
}

afterEach(() => {
  useFakeDeviceLock.setState(useFakeDeviceLock.getInitialState());
  jest.mocked(AppState.addEventListener).mockClear();
});

test('the app stays covered at launch when the device lock refuses', async () => {
  useFakeDeviceLock.setState({ mode: 'refuses' });
  await renderApp();

  expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(HOME_TEXT)).toBeNull();
});

test('a wrong PIN leaves the app locked', async () => {
  useFakeDeviceLock.setState({ mode: 'absent' });
  await renderApp({
    responses: { 'POST /pin/verify': new Refusal('PIN_INCORRECT', { remainingAttemptCount: 2 }) },
  });

  await enterPin();

  expect(await screen.findByText('Wrong PIN. Attempts left: 2.')).toBeOnTheScreen();
  expect(screen.queryByText(HOME_TEXT)).toBeNull();
});

test('the device lock opens the app offline', async () => {
  useFakeDevice.setState({ isOnline: false });
  useFakeDeviceLock.setState({ mode: 'refuses' });
  await renderApp();
  await screen.findByText(/cannot be checked offline/);
  useFakeDeviceLock.setState({ mode: 'accepts' });

  await pressButton('Use phone lock');

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('four minutes in the background do not lock the app', async () => {
  await renderUnlockedApp();
  useFakeDeviceLock.setState({ mode: 'refuses' });

  await leaveApp(4);

  expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
});

test('five minutes in the background lock the app, whatever the wall clock shows', async () => {
  await renderUnlockedApp();
  useFakeDeviceLock.setState({ mode: 'refuses' });

  await leaveApp(5);

  expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
});

test('the QR camera stops while the app is locked', async () => {
  const QrScanner = jest.fn(() => null);
  await renderApp({ adapters: { ...adapters, QrScanner } });
  await pressButton('QR Pay');
  await waitFor(() => expect(QrScanner).toHaveBeenCalled());
  useFakeDeviceLock.setState({ mode: 'refuses' });

  await leaveApp(6);

  expect(QrScanner.mock.lastCall[0].isActive).toBe(false);
});

test('a device lock added since the last unlock counts only after the PIN', async () => {
  await AsyncStorage.setItem('keychain.isDeviceLockUntrusted', 'true');
  await renderApp({ adapters, responses: { 'POST /pin/verify': undefined } });
  await screen.findByText(LOCK_TEXT);
  await enterPin();
  await screen.findByText(HOME_TEXT);

  await leaveApp(6);

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
});

test('a device lock added between sign-in and the first app lock does not open the app', async () => {
  useFakeDeviceLock.setState({ mode: 'absent' });
  await renderApp({ adapters, isSignedIn: false });
  await screen.findByText('Open account');
  await act(() => startSession({ accessToken: 'token', scope: 'banking' }));
  await screen.findByText(HOME_TEXT);
  useFakeDeviceLock.setState({ mode: 'accepts' });

  await leaveApp(6);

  expect(await screen.findByText(LOCK_TEXT)).toBeOnTheScreen();
});

test('signing out from the lock screen erases the token and cached data', async () => {
  useFakeDeviceLock.setState({ mode: 'absent' });
  await renderApp({ responses: { 'DELETE /sessions/current': undefined } });
  await pressButton('Sign out');
  const sheet = within(await screen.findByLabelText('Sign out of Wafira?'));

  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Sign out' })));

  await screen.findByText('Open account');
  expect(await AsyncStorage.getItem('keychain.session')).toBeNull();
  expect(await AsyncStorage.getItem('customer.queries')).not.toEqual(
    expect.stringContaining('Siti')
  );
});

test('a session that the server has ended leads to Welcome', async () => {
  await renderApp({
    responses: { 'GET /accounts': new Refusal('SESSION_ENDED', { reason: 'other_device' }) },
  });

  expect(await screen.findByText('Open account')).toBeOnTheScreen();
});

test('a sign-out deletes temporary photos and statements', async () => {
  const deleteTemporaryFiles = jest.fn();
  await renderApp({ adapters: { files: { ...files, deleteTemporaryFiles } } });
  await screen.findByText(HOME_TEXT);
  deleteTemporaryFiles.mockClear();

  await act(() => endSession('signed_out'));

  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

test('a change of language reaches the server', async () => {
  const api = await renderUnlockedApp();

  await act(async () => usePreferences.setState({ language: 'id' }));

  await waitFor(() =>
    expect(api.requests).toContainEqual(
      expect.objectContaining({ route: 'PUT /profile/language', body: { language: 'id' } })
    )
  );
});
