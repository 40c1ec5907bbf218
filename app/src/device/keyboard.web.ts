import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export function useHardwareKeys(onKey: (key: string) => void): void {
  const focused = useIsFocused();
  const hear = useEffectEvent(({ key, target, ctrlKey, metaKey }: KeyboardEvent) => {
    const typing = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (focused && !typing && !ctrlKey && !metaKey) onKey(key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
