import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useFakeDevice } from '../../../dev/devices/fakeDevice';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { synchronizeClock } from '../../services/clock';
import * as prayerTimes from './utils/prayerTimes';
import { synchronizeWorship } from './utils/synchronizeWorship';
import {
  changePrayerSetting,
  DEFAULT_PRAYER_SETTING,
  saveBookmark,
  useWorshipStore,
} from './worshipStore';

const FAJR_ONLY = { ...DEFAULT_PRAYER_SETTING.reminders, fajr: true };

const getPendingReminders = () => useFakeDevice.getState().pendingReminders;

function setPermission(name, status) {
  useFakeDevice.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}

async function openWorship(options = {}) {
  await renderApp({ isSignedIn: false, ...options });
  await pressButton("Prayer times & Qur'an");
  await screen.findByLabelText('Fajr reminder');
}

async function toggleFajr(isOn) {
  await act(async () => fireEvent(screen.getByLabelText('Fajr reminder'), 'valueChange', isOn));
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
  );
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  synchronizeClock(new Date().toISOString());
  useWorshipStore.setState(useWorshipStore.getInitialState());
});

test('turning the last toggle off cancels every reminder', async () => {
  changePrayerSetting({ reminders: FAJR_ONLY });
  await openWorship();
  expect(getPendingReminders()).toHaveLength(60);

  await toggleFajr(false);

  expect(getPendingReminders()).toEqual([]);
});

test('denied notifications are explained at the toggles, with a link to settings', async () => {
  setPermission('notifications', 'denied');
  await openWorship();

  await toggleFajr(true);
  await pressButton('Open settings');

  expect(screen.getByText(/prayer reminders cannot sound/)).toBeTruthy();
  expect(useFakeDevice.getState().events).toEqual(['Opened settings']);
});

test('reminders are scheduled on returning from settings with the permission', async () => {
  setPermission('notifications', 'blocked');
  await openWorship();
  await toggleFajr(true);
  expect(getPendingReminders()).toEqual([]);

  await setAppState('background');
  setPermission('notifications', 'granted');
  await setAppState('active');

  expect(getPendingReminders()).toHaveLength(60);
});

test('without exact alarms the toggles link to the alarm settings', async () => {
  useFakeDevice.setState({ canScheduleExactAlarms: false });
  await openWorship();

  await toggleFajr(true);
  await pressButton('Open settings');

  expect(useFakeDevice.getState().events).toEqual(['Opened alarm settings']);
});

test('a scheduling failure is shown at the toggles', async () => {
  const reminders = {
    replaceReminders: () => Promise.reject(new Error('Too many alarms')),
    canScheduleExactAlarms: async () => true,
  };
  await openWorship({ adapters: { reminders } });

  await toggleFajr(true);

  expect(screen.getByText('The reminders could not be scheduled.')).toBeTruthy();
});

test('reminders follow a customer who has travelled', async () => {
  changePrayerSetting({ reminders: FAJR_ONLY, lat: -6.2, lng: 106.8 });
  useFakeDevice.setState({ position: { latitude: 21.4225, longitude: 39.8262 } });

  await openWorship();

  await waitFor(() => expect(getPendingReminders()[0].body).toMatch(/Saudi Arabia$/));
  expect(useWorshipStore.getState().prayerSetting).toMatchObject({ lat: 21.42, lng: 39.83 });
});

test('with location denied the customer picks a city from the list', async () => {
  setPermission('location', 'denied');
  await openWorship();
  await pressButton('Set my location');

  await pressButton(/Use current location/);
  await screen.findByText(/Location access is off/);
  await pressButton(/Kabupaten Aceh Besar/);

  expect(await screen.findByText('Kab. Aceh Besar')).toBeTruthy();
});

test('a countdown tick does not render the timetable', async () => {
  synchronizeClock('2027-02-08T14:45+07:00');
  await openWorship();
  const calculateSpy = jest.spyOn(prayerTimes, 'calculatePrayerTimes');

  synchronizeClock('2027-02-08T15:00+07:00');

  expect(await screen.findByText('In 27 min')).toBeTruthy();
  expect(calculateSpy).not.toHaveBeenCalled();
});

test('a bookmark saved during a synchronisation is kept, and stays unsent', async () => {
  const quranBookmark = { surah: 1, ayah: 1, updatedAt: '2027-01-01T00:00:00Z' };
  await renderApp({
    isSignedIn: false,
    responses: { 'POST /worship/sync': { prayerSetting: null, quranBookmark } },
  });
  await screen.findByText("Prayer times & Qur'an");

  const synchronization = synchronizeWorship();
  saveBookmark(18, 10);
  await synchronization;

  expect(useWorshipStore.getState()).toMatchObject({
    quranBookmark: { surah: 18, ayah: 10 },
    isQuranBookmarkUnsent: true,
  });
});

test('the next prayer advances once its time has come', async () => {
  synchronizeClock('2027-02-08T15:00+07:00');
  await openWorship();

  synchronizeClock('2027-02-08T15:27+07:00');

  expect(await screen.findByText('Maghrib 18:20')).toBeTruthy();
});
