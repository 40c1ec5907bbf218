import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const resets: (() => unknown)[] = [];

/** A zustand store that survives restarts, and is wiped when the person signs out. */
export function remembered<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }),
  );
  resets.push(() => store.setState(initial, true));
  return store;
}

export async function forgetEverything(): Promise<void> {
  await Promise.all(resets.map((reset) => reset()));
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
