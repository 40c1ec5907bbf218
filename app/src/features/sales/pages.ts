import { VENUES } from '@faaji/contract/stores';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ConsolePage } from '../../core/console/pages';
import { DoorPage } from './door-page';
import { OrdersPage } from './orders-page';
import { OverviewPage } from './overview-page';

/** Owners land on the first, and a venue's staff on the second. */
export const LANDING_PAGES: ConsolePage[] = [
  { slug: 'home', label: 'Overview', icon: LayoutGrid, place: 'store', ownerOnly: true, Page: OverviewPage },
  { slug: 'door', label: 'Door scanner', icon: ScanLine, place: VENUES, Page: DoorPage },
];

// A shop's Till and a charity's Donations are this list already.
export const ordersPage: ConsolePage = {
  slug: 'orders',
  label: 'Orders',
  icon: ReceiptText,
  place: [...VENUES, 'restaurant'],
  Page: OrdersPage,
};
