import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { brighten } from './brightness';
import { useAppInFront } from './in-front';

function Lit() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => brighten(), []);
  return null;
}

/**
 * Keeps the screen bright and awake while it is in front, for a scanner to read. It lets go when the
 * app is left: iOS would stay bright, and a browser ends its wake lock without renewing it.
 */
export const BrightScreen = () => ([useIsFocused(), useAppInFront()].every(Boolean) ? <Lit /> : null);
