import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the screen is in front, if there is an `onBack`. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const wanted = useIsFocused() && Platform.OS === 'android' && onBack !== undefined;
  const hear = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!wanted) return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      hear();
      return true;
    });
    return () => presses.remove();
  }, [wanted]);
}
