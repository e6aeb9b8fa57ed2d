import { I18nManager, Platform, Settings } from 'react-native';
import Config from 'react-native-config';
import type { Environment } from '../environment';

function readLocale(): string {
  if (Platform.OS === 'ios') {
    const languages = Settings.get('AppleLanguages') as string[] | undefined;
    return languages?.[0] ?? 'id';
  }
  return I18nManager.getConstants().localeIdentifier ?? 'id';
}

function readDeviceName(): string {
  return Platform.OS === 'android'
    ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
    : 'iPhone';
}

export function readEnvironment(): Environment {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from .env; copy .env.example and rebuild');
  }
  return { apiUrl: Config.API_URL, deviceName: readDeviceName(), locale: readLocale() };
}
