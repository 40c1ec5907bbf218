import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { OnScreen, queryClient } from '../api/client';
import { watchConnection } from '../api/connection';
import { useScreenHasLoaded } from '../api/freshness';
import { customerPart, customerScreen, fetchCustomerScreens } from '../bundles';
import { CrashedApp, CrashedScreen } from '../core/crash-screen';
import { OfflineCache } from '../core/offline/cache';
import { useSession, useSessionRestored, watchSession } from '../core/session';
import { SignedIn } from '../core/signed-in';
import { keepAppInstalled } from '../device/releases';
import { MusicHost } from '../features/music/music-host';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { ShowReminders } from '../features/tickets/reminders';
import { TicketKeeper } from '../features/tickets/upcoming';
import { Theme } from '../ui/theme';

watchConnection();
watchSession();

const FirstPinScreen = customerScreen('FirstPinScreen');
const LeftoverScans = customerPart('LeftoverScans');

export const ErrorBoundary = CrashedApp;
export const unstable_settings = { screenErrorBoundary: CrashedScreen };

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Theme>
        <StatusBar style="auto" />
        {useSessionRestored() && (
          <>
            <Gate />
            <RestOfApp />
          </>
        )}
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
          <OnScreen value>
            <Stack screenOptions={{ headerShown: false }} />
          </OnScreen>
        </MusicHost>
      </SignedIn>
    </OfflineCache>
  );
}

/** The first screen has the network to itself. The rest of the app follows, before a tap asks for it. */
function RestOfApp(): null {
  const { me } = useSession();
  const networkIsFree = useScreenHasLoaded() || !me;
  useEffect(() => {
    if (!networkIsFree) return undefined;
    fetchCustomerScreens();
    keepAppInstalled();
    return onlineManager.subscribe((online) => online && fetchCustomerScreens());
  }, [networkIsFree]);
  return null;
}
