import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

function phoneOrigin(): string {
  const given = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (given) return given;
  if (__DEV__) return 'http://localhost:3000';
  throw new Error('This release was built without EXPO_PUBLIC_API_URL.');
}

// The web app is served by the API's own server. A phone is told where that is when it is built.
const ORIGIN = Platform.OS === 'web' ? '' : phoneOrigin();

/** The full address of a path on our server. Any other address is left as it is. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? ORIGIN + path : path);

/** A link to a screen, for someone who may not have the app. */
export const publicUrl = (path: string): string => (ORIGIN ? ORIGIN + path : createURL(path));
