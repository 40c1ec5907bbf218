import type { BookCheck, Fault } from '@faaji/contract/api/books';
import { formatNaira } from '@faaji/contract/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useChange } from '../../../api/client';
import { useOfflineReason } from '../../../api/connection';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { Figures } from '../../../core/console/figures';
import type { ConsolePage } from '../../../core/console/pages';
import { Button } from '../../../ui/button';
import { Callout, Failure } from '../../../ui/callout';
import { Icon, IconDisc } from '../../../ui/icon';
import { Item, ItemCard } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { showToast } from '../../../ui/toast';
import { BooksCard, useLastCheck } from './books-card';
import { findTransactions } from './payment-search';

const FAULTS: Record<Fault['kind'], { title: string; recorded: string }> = {
  wallet: { title: 'Wrong balance', recorded: 'The wallet shows' },
  points: { title: 'Wrong points', recorded: 'The points are worth' },
  clearing: { title: 'Wrong amount in clearing', recorded: 'The payment is waiting for' },
  held: { title: 'Wrong amount held', recorded: 'The transfer is waiting for' },
  store: { title: 'Wrong store balance', recorded: 'Its last day closed at' },
  store_days: { title: 'Wrong daily totals', recorded: 'Its days add up to' },
};

const FaultItem = ({ kind, subject, recordedKobo, ledgerKobo }: Fault) => (
  <Item
    title={`${FAULTS[kind].title}: ${subject}`}
    subtitle={`${FAULTS[kind].recorded} ${formatNaira(recordedKobo)}, and the ledger has ${formatNaira(ledgerKobo)}.`}
    before={<IconDisc glyph={TriangleAlert} tone="bad" />}
    {...(!kind.startsWith('store') && {
      after: <Icon glyph={ChevronRight} colour="muted" />,
      onPress: () => findTransactions(subject),
    })}
  />
);

const Report = ({ books }: { books: BookCheck }) => (
  <>
    {books.exact ? (
      <Callout tone="good">
        Every wallet and its points match the ledger. All held money belongs to a pending order or a waiting
        transfer.
      </Callout>
    ) : (
      <ItemCard>
        {books.faults.map((fault) => (
          <FaultItem key={fault.kind + fault.subjectId} {...fault} />
        ))}
      </ItemCard>
    )}
    <Figures
      figures={[
        { label: 'Customers', kobo: books.walletsKobo + books.pointsKobo, note: 'Wallets and points' },
        { label: 'Stores', kobo: books.storesKobo, note: 'Sales not yet paid out' },
        { label: 'Providers', kobo: books.providersKobo, note: 'Airtime, bills and lottery' },
        { label: 'Held', kobo: books.clearingKobo + books.heldKobo, note: 'Pending or unclaimed' },
      ]}
    />
    <BooksCard books={books} />
  </>
);

function Books() {
  const checking = useChange('GET /admin/books', () => showToast({ title: 'Books checked' }));
  return (
    <ConsoleScreen
      title="Books"
      subtitle="What we owe, recomputed from the ledger every hour"
      actions={
        <Button
          compact
          variant="main"
          icon={RotateCw}
          label="Check now"
          busy={checking.isPending}
          disabledBecause={useOfflineReason()}
          onPress={() => checking.mutate({ query: {} })}
        />
      }
    >
      <Failure error={checking.error} />
      <Loaded query={useLastCheck()} skeleton={[100, 280]}>
        {(books) => <Report books={books} />}
      </Loaded>
    </ConsoleScreen>
  );
}

export const booksPage: ConsolePage = {
  slug: 'books',
  label: 'Books',
  icon: Scale,
  place: 'admin',
  Page: Books,
};
