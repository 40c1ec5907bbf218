import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** How this device appears in its owner's list of sign-ins. */
export const deviceName = [
  Constants.deviceName,
  Platform.select({ ios: '(iOS)', android: '(Android)', default: 'browser' }),
]
  .filter(Boolean)
  .join(' ');
