import { getModel, getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { AppInfo } from '../services/AppInfo';

export function createNativeAppInfo(): AppInfo {
  return {
    version: getVersion(),
    deviceLabel: getModel(),
    locale: getLocales()[0].languageTag,
    uses24HourClock: uses24HourClock(),
  };
}
