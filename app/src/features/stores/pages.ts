import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ConsolePage } from '../../core/console/pages';
import { StoresPage } from './admin/stores-page';
import { ProfilePage } from './profile-page';
import { StaffPage } from './staff-page';

export const STORE_PAGES: ConsolePage[] = [
  { slug: 'staff', label: 'Staff', icon: Users, place: 'store', ownerOnly: true, Page: StaffPage },
  { slug: 'store', label: 'Store page', icon: Store, place: 'store', ownerOnly: true, Page: ProfilePage },
  { slug: 'stores', label: 'Stores', icon: Store, place: 'admin', Page: StoresPage },
];
