import { formatPhone } from '@faaji/contract/phone';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Avatar } from '../../core/avatar';
import { useMe } from '../../core/session';
import { ContactSupport } from '../../core/support';
import { Button } from '../../ui/button';
import { CHEVRON, MenuItem } from '../../ui/menu-item';
import { Item, ItemCard, Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { ConfirmSheet } from '../../ui/sheet';
import { useLeave } from './leave';
import { Security } from './security';
import { YourData } from './your-data';

export function AccountScreen({ signOutWarning }: { signOutWarning?: string }) {
  const { displayName, phone, stores, role: myRole } = useMe();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title="Account">
      <ItemCard>
        <Item
          title={displayName ?? 'Add your name'}
          wholeTitle
          subtitle="What other people see"
          before={<Avatar name={displayName} />}
          after={CHEVRON}
          onPress={() => router.push('/account/name')}
        />
        <MenuItem
          icon={Phone}
          title={formatPhone(phone)}
          subtitle="The number you sign in with"
          after={null}
        />
      </ItemCard>
      {myRole !== 'customer' && (
        <Section title="Where you work">
          <ItemCard>
            {myRole === 'admin' && (
              <MenuItem
                icon={ShieldCheck}
                title="Operations"
                subtitle="Admin console"
                onPress={() => router.push('/console/admin/home')}
              />
            )}
            {stores.map(({ id, name, area, role }) => (
              <MenuItem
                key={id}
                icon={Store}
                title={name}
                subtitle={`${area} · ${role === 'owner' ? 'Owner' : 'Staff'}`}
                onPress={() => router.push(`/console/${id}/home`)}
              />
            ))}
          </ItemCard>
        </Section>
      )}
      <ItemCard>
        <ContactSupport />
      </ItemCard>
      <Security />
      <YourData />
      <Button variant="danger" icon={LogOut} label="Sign out" onPress={() => setLeaving(true)} />
      {leaving && <SignOut warning={signOutWarning} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}

function SignOut({ warning, onClose }: { warning?: string; onClose: () => void }) {
  return (
    <ConfirmSheet
      title={warning ? 'Wait before you sign out' : 'Sign out?'}
      detail={warning ?? 'Your money and tickets stay in your account. Signing in again takes a code by SMS.'}
      confirmLabel={warning ? 'Sign out anyway' : 'Yes, sign out'}
      onConfirm={useLeave()}
      onClose={onClose}
    />
  );
}
