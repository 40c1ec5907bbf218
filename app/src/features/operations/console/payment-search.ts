import { goToPage } from '../../../core/console/pages';

export const PAYMENT_SEARCH = {
  label: 'Search transactions',
  placeholder: 'Name, phone or reference',
};

export const findTransactions = (search: string): void => goToPage('admin', 'transactions', { search });
