import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { queryClient } from '../api/client';
import { watchConnection } from '../api/connection';
import { CrashedApp, CrashedScreen } from '../core/crash-screen';
import { OfflineCache } from '../core/offline/cache';
import { useSession, useSessionRestored, watchSession } from '../core/session';
import { SignedIn } from '../core/signed-in';
import { keepAppInstalled } from '../device/releases';
import { LeftoverScans } from '../features/door/leftover-scans';
import { MusicHost } from '../features/music/music-host';
import { FirstPinScreen } from '../features/sign-in/first-pin-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { ShowReminders } from '../features/tickets/reminders';
import { TicketKeeper } from '../features/tickets/upcoming';
import { Theme } from '../ui/theme';

watchConnection();
watchSession();
keepAppInstalled();

export const ErrorBoundary = CrashedApp;
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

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
    <OfflineCache userId={me.id}>
      <SignedIn me={me}>
        <TicketKeeper />
        <ShowReminders />
        <LeftoverScans />
        <MusicHost>
          <Stack screenOptions={{ headerShown: false }} />
        </MusicHost>
      </SignedIn>
    </OfflineCache>
  );
}
