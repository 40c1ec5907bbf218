import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'refreshToken';

export const refreshTokenStore = {
  inCookie: false,
  read: async () => (await getItemAsync(KEY)) ?? undefined,
  save: (token: string) => setItemAsync(KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: () => deleteItemAsync(KEY),
  /** The answer of a refresh that began before the app did. It is given once. */
  renewedEarly: (): Promise<{ accessToken: string } | undefined> | undefined => undefined,
};
