import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { signOut } from '../../core/session';

/** Signs out. The routes outlast a sign-in, so the screen closes first and the next person starts on Home. */
export function useLeave(): () => void {
  const leaving = useRef(false);
  useEffect(() => () => void (leaving.current && signOut()), []);
  return () => {
    leaving.current = true;
    router.dismissTo('/');
  };
}
