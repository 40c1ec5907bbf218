import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import { takeTurns } from './turns';

const inTurn = takeTurns();

/** Turns the screen fully up until the returned function is called. It needs no permission. */
export function brighten(): () => void {
  let before: number | undefined;
  inTurn(async () => {
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      // Android overrides only the app's window. iOS changes the whole phone's setting.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
}
