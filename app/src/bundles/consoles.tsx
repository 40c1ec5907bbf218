// Both consoles and the door. On the web they are one file, which customers never fetch.
import { Console } from '../core/console/console';
import type { ConsolePage } from '../core/console/pages';
import { customersPage } from '../features/account/console/customers-page';
import { billersPage } from '../features/bills/console/billers-page';
import { dataPlansPage } from '../features/data/console/data-plans-page';
import { donationsPage } from '../features/donate/console/donations-page';
import { doorPage } from '../features/door/console/door-page';
import { doorReportPage } from '../features/door/console/report-page';
import { eventsPage } from '../features/events/console/events-page';
import { deliveryPage } from '../features/food/console/delivery-page';
import { kitchenPage } from '../features/food/console/kitchen-page';
import { menuPage } from '../features/food/console/menu-page';
import { posterPage } from '../features/instore/console/poster-page';
import { tillPage } from '../features/instore/console/till-page';
import { adminMoviesPage, moviesPage } from '../features/movies/console/movies/movies-page';
import { screensPage } from '../features/movies/console/screens/screens-page';
import { showtimesPage } from '../features/movies/console/showtimes/showtimes-page';
import { songsPage } from '../features/music/console/songs-page';
import { auditPage } from '../features/operations/console/audit-page';
import { booksPage } from '../features/operations/console/books-page';
import { flagsPage } from '../features/operations/console/flags-page';
import { servicesPage } from '../features/operations/console/services-page';
import { transactionsPage } from '../features/operations/console/transactions-page';
import { payoutsPage } from '../features/payouts/console/payouts-page';
import { statementPage } from '../features/payouts/console/statement-page';
import { ordersPage } from '../features/sales/console/orders-page';
import { overviewPage } from '../features/sales/console/overview-page';
import { profilePage } from '../features/stores/console/profile-page';
import { staffPage } from '../features/stores/console/staff-page';
import { storesPage } from '../features/stores/console/stores-page';

export { DoorRoute } from '../features/door/door-route';

const PAGES: ConsolePage[] = [
  // A store's sidebar: the day's work, what it sells, then the business. Everyone lands on their first page.
  overviewPage,
  doorPage,
  doorReportPage,
  kitchenPage,
  tillPage,
  donationsPage,
  ordersPage,
  showtimesPage,
  moviesPage,
  screensPage,
  eventsPage,
  menuPage,
  deliveryPage,
  posterPage,
  statementPage,
  staffPage,
  profilePage,

  // The admin's: people and their money, what is on sale, then the record.
  flagsPage,
  transactionsPage,
  customersPage,
  storesPage,
  payoutsPage,
  booksPage,
  billersPage,
  dataPlansPage,
  adminMoviesPage,
  songsPage,
  servicesPage,
  auditPage,
];

export function ConsoleRoute() {
  return <Console all={PAGES} />;
}
