import { type PermissionResponse, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

export type CameraAccess = 'granted' | 'unasked' | 'refused' | 'offInSettings' | 'offInBrowser';

function accessFrom({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  // A browser never asks twice, whatever `canAskAgain` says.
  if (Platform.OS === 'web') return 'offInBrowser';
  return canAskAgain ? 'refused' : 'offInSettings';
}

/** Whether the camera may be used, once that is known, and the way to ask for it. */
export function useCameraAccess() {
  const [permission, ask, check] = useCameraPermissions();
  const access = permission && accessFrom(permission);

  useEffect(() => {
    if (access !== 'offInSettings') return undefined;
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => returns.remove();
  }, [access, check]);

  return { access, ask };
}
