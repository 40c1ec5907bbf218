import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { queryClient } from '../api/client';
import { watchConnection } from '../api/connection';
import { useSession, useSessionRestored } from '../core/session';
import { SignedIn } from '../core/signed-in';
import { MusicHost } from '../features/music/music-host';
import { FirstPinScreen } from '../features/sign-in/first-pin-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { Theme } from '../ui/theme';

watchConnection();

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Theme>
        <StatusBar style="auto" />
        {useSessionRestored() && <Gate />}
      </Theme>
    </QueryClientProvider>
  );
}

/** Sign-in stands in front of the routes and is not one of them, so a link still opens its screen afterwards. */
function Gate() {
  const { me } = useSession();
  if (!me) return <SignInScreen />;
  if (!me.hasPin) return <FirstPinScreen />;
  return (
    <SignedIn me={me}>
      <MusicHost>
        <Stack screenOptions={{ headerShown: false }} />
      </MusicHost>
    </SignedIn>
  );
}
