import { Console } from '../../../core/console/console';
import type { ConsolePage } from '../../../core/console/pages';
import { billersPage } from '../../../features/bills/admin/billers-page';

// One route holds every page of both consoles, so on the web they are one file that customers never fetch.
const PAGES: ConsolePage[] = [
  // In the order of the sidebar.
  billersPage,
];

export default function ConsoleRoute() {
  return <Console all={PAGES} />;
}
