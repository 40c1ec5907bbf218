import { Console } from '../../../core/console/console';
import type { ConsolePage } from '../../../core/console/pages';
import { customersPage } from '../../../features/account/admin/customers-page';
import { billersPage } from '../../../features/bills/console/billers-page';
import { dataPlansPage } from '../../../features/data/console/data-plans-page';
import { donationsPage } from '../../../features/donate/donations-page';
import { doorReportPage } from '../../../features/door/report-page';
import { eventsPage } from '../../../features/events/console/events-page';
import { FOOD_PAGES } from '../../../features/food/console/pages';
import { posterPage } from '../../../features/instore/poster-page';
import { tillPage } from '../../../features/instore/till-page';
import { adminFilmsPage, filmsPage } from '../../../features/movies/console/films/films-page';
import { screensPage } from '../../../features/movies/console/screens/screens-page';
import { showtimesPage } from '../../../features/movies/console/showtimes/showtimes-page';
import { songsPage } from '../../../features/music/console/songs-page';
import { auditPage } from '../../../features/operations/audit-page';
import { booksPage } from '../../../features/operations/books-page';
import { flagsPage } from '../../../features/operations/flags-page';
import { servicesPage } from '../../../features/operations/services-page';
import { transactionsPage } from '../../../features/operations/transactions-page';
import { payoutsPage, statementPage } from '../../../features/payouts/pages';
import { LANDING_PAGES, ordersPage } from '../../../features/sales/pages';
import { STORE_PAGES } from '../../../features/stores/pages';

// One route holds every page of both consoles, so on the web they are one file that customers never fetch.
const PAGES: ConsolePage[] = [
  // In the order of the sidebar.
  flagsPage,
  transactionsPage,
  booksPage,
  ...LANDING_PAGES,
  ...FOOD_PAGES,
  tillPage,
  posterPage,
  showtimesPage,
  filmsPage,
  screensPage,
  eventsPage,
  doorReportPage,
  donationsPage,
  customersPage,
  ordersPage,
  statementPage,
  ...STORE_PAGES,
  payoutsPage,
  billersPage,
  dataPlansPage,
  adminFilmsPage,
  songsPage,
  servicesPage,
  auditPage,
];

export default function ConsoleRoute() {
  return <Console all={PAGES} />;
}
