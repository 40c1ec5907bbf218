import type { Me } from '@faaji/contract/api/identity';
import { type PropsWithChildren, useEffect } from 'react';
import { useApi } from '../api/client';
import { ToastHost } from '../ui/toast';
import { useInterruptedPayment } from './checkout/visits';
import { useKeepFirstScreen } from './first-screen';
import { useLiveNotices } from './notices/live';
import { useReleaseOffer } from './offline/new-release';
import { useKeepRecentActivity } from './offline/recent';
import { SignedInAs, useSession } from './session';

/** What runs behind every screen for as long as someone is signed in. */
export function SignedIn({ me, children }: PropsWithChildren<{ me: Me }>) {
  const { data: fresh } = useApi('GET /me', {});
  useEffect(() => {
    if (fresh) useSession.setState({ me: fresh });
  }, [fresh]);
  useLiveNotices();
  useInterruptedPayment();
  useKeepRecentActivity();
  useReleaseOffer();
  useKeepFirstScreen();

  return (
    <SignedInAs value={me}>
      {children}
      <ToastHost />
    </SignedInAs>
  );
}
