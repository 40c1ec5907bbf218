import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const rewriteHistoryEntry = () => router.setParams({});

/**
 * The router's first entry in a browser's history has no key for its screen, so Back would build that screen
 * anew and lose what was typed. Any change of state, even an empty one, writes the key.
 */
export function useKeepFirstScreen(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    return navigation.isReady()
      ? rewriteHistoryEntry()
      : navigation.addListener('ready', rewriteHistoryEntry);
  }, [navigation]);
}
