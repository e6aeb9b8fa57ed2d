import { Platform } from 'react-native';
import * as Native from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../permissions';

function getNativePermission(name: 'camera' | 'location'): Native.Permission {
  const { ANDROID, IOS } = Native.PERMISSIONS;
  return Platform.OS === 'ios'
    ? { camera: IOS.CAMERA, location: IOS.LOCATION_WHEN_IN_USE }[name]
    : { camera: ANDROID.CAMERA, location: ANDROID.ACCESS_COARSE_LOCATION }[name];
}

const STATUSES: Record<Native.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async checkPermission(name) {
    return name === 'notifications'
      ? STATUSES[(await Native.checkNotifications()).status]
      : STATUSES[await Native.check(getNativePermission(name))];
  },
  async requestPermission(name) {
    return name === 'notifications'
      ? STATUSES[(await Native.requestNotifications(['alert', 'sound'])).status]
      : STATUSES[await Native.request(getNativePermission(name))];
  },
  openSettings: () => Native.openSettings('application'),
};
