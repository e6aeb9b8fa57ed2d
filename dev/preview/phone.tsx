/// <reference types="vite/client" />
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createFakeDeviceAdapters } from '../devices';
import { useFakeDeviceLock, type FakeLockMode } from '../devices/deviceLock';
import { useFakeDevice } from '../devices/fakeDevice';
import { previewControls } from './controls';

const appFontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

async function loadFonts(): Promise<void> {
  const urlsByPath = { ...appFontUrls, '/MaterialDesignIcons.ttf': iconFontUrl };
  const faces = Object.entries(urlsByPath).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`)
  );
  faces.forEach((face) => document.fonts.add(face));
  await Promise.all(faces.map((face) => face.load()));
}

window.wafiraPreview = previewControls;
// Query parameters set the fake phone's state at launch: `?offline&lock=absent&locale=en-US`.
const parameters = new URLSearchParams(location.search);
useFakeDevice.setState({ isOnline: !parameters.has('offline') });
useFakeDeviceLock.setState({ mode: (parameters.get('lock') ?? 'accepts') as FakeLockMode });

const deviceAdapters = createFakeDeviceAdapters({
  apiUrl: `${location.origin}/api`,
  deviceName: 'Preview phone',
  locale: parameters.get('locale') ?? navigator.language,
});

void loadFonts().then(() =>
  createRoot(document.getElementById('root')!).render(<App deviceAdapters={deviceAdapters} />)
);
