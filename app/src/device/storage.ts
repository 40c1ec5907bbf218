import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resets: (() => unknown)[] = [];
let sealed = false;

/** The signed-in person's data. From sign-out to the next sign-in, a write that was still on its way is dropped. */
export const personalStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: (key: string, value: string) => (sealed ? Promise.resolve() : AsyncStorage.setItem(key, value)),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys: string[]) => AsyncStorage.multiGet(keys),
  multiSet: (rows: [string, string][]) => (sealed ? Promise.resolve() : AsyncStorage.multiSet(rows)),
  multiRemove: (keys: string[]) => AsyncStorage.multiRemove(keys),
};

/** A zustand store that survives restarts, and is wiped when the person signs out. */
export function remembered<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, { name, storage: createJSONStorage(() => personalStorage) }),
  );
  resets.push(() => store.setState(initial, true));
  return store;
}

const FLAG_PREFIX = 'device:';

/** A yes or no about the device, which outlives a sign-out. */
export const deviceFlag = (name: string) => ({
  isSet: async () => (await AsyncStorage.getItem(FLAG_PREFIX + name)) !== null,
  set: () => AsyncStorage.setItem(FLAG_PREFIX + name, 'yes'),
  clear: () => AsyncStorage.removeItem(FLAG_PREFIX + name),
});

export function stopRemembering(): void {
  sealed = true;
  for (const reset of resets) reset();
}

export async function forgetEverything(): Promise<void> {
  stopRemembering();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(FLAG_PREFIX)));
}

/** Gives someone who has just signed in a clean slate. */
export async function startRemembering(): Promise<void> {
  await forgetEverything();
  sealed = false;
}
