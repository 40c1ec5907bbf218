import { Platform } from 'react-native';

// The web app is served by the API's own server. A phone is told where that is when it is built.
const ORIGIN = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000');

/** The full address of a path on our server. Any other address is left as it is. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? ORIGIN + path : path);
