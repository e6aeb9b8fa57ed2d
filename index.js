// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDeviceAdapters } from './src/services/device/native';

const deviceAdapters = createNativeDeviceAdapters();

AppRegistry.registerComponent(appName, () => () => createElement(App, { deviceAdapters }));
