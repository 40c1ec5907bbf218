import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ConsolePage } from '../../core/console/pages';
import { PayoutsPage } from './payouts-page';
import { StatementPage } from './statement-page';

export const statementPage: ConsolePage = {
  slug: 'statement',
  label: 'Statement',
  icon: Wallet,
  place: 'store',
  ownerOnly: true,
  Page: StatementPage,
};

export const payoutsPage: ConsolePage = {
  slug: 'payouts',
  label: 'Payouts',
  icon: Landmark,
  place: 'admin',
  Page: PayoutsPage,
};
