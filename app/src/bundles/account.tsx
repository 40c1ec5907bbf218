import { AccountScreen } from '../features/account/account-screen';
import { useUnsyncedWarning } from '../features/door/leftover-scans';

export const AccountRoute = () => <AccountScreen signOutWarning={useUnsyncedWarning()} />;
