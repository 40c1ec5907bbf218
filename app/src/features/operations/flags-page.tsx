import type { QueuedFlag } from '@faaji/contract/api/flags';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { formatWhen, SECOND_MS } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useApi, usePages } from '../../api/client';
import { serverNow } from '../../api/clock';
import { ConsoleScreen } from '../../core/console/console-screen';
import type { ConsolePage } from '../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../core/console/table';
import { SERVICES } from '../../core/services';
import { Badge } from '../../ui/badge';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Empty, Loaded } from '../../ui/states';
import { BooksCard, useLastCheck } from './books-card';
import { CasePanel } from './case-panel';
import { FlagReason } from './flag-reason';
import { findTransactions } from './opened';
import { PaymentSearch } from './payment-search';

const KEPT_CURRENT = { refetchInterval: 30 * SECOND_MS };

const COLUMNS: TableColumn<QueuedFlag>[] = [
  { title: 'Why it was flagged', share: 2.25, cell: (flag) => <FlagReason flag={flag} /> },
  {
    title: 'Customer',
    cell: (flag) => <TwoLines title={flag.customer} detail={SERVICES[flag.kind].label} />,
  },
  {
    title: 'Amount',
    right: true,
    cell: (flag) => (
      <TwoLines title={formatNaira(flag.totalKobo)} detail={formatWhen(flag.createdAt, serverNow())} />
    ),
  },
];

const NONE = {
  open: (
    <Empty
      icon={Check}
      tone="good"
      title="Nothing to review"
      detail="A stuck or unusual payment will show here."
    />
  ),
  resolved: (
    <Empty icon={Flag} title="None resolved yet" detail="Each flag is kept here with how it ended." />
  ),
};

const useCounts = () => useApi('GET /admin/flags/counts', {}, KEPT_CURRENT).data;

function OpenCount() {
  const open = useCounts()?.open;
  return open ? <Badge label={formatCount(open)} /> : null;
}

function Flags() {
  const [status, setStatus] = useState<keyof typeof NONE>('open');
  const [chosen, setChosen] = useState<QueuedFlag>();
  const flags = usePages('GET /admin/flags', { query: { status } }, KEPT_CURRENT);
  const counts = useCounts();
  const lastCheck = useLastCheck();
  return (
    <ConsoleScreen
      title="Flagged transactions"
      subtitle="A flag blocks nothing by itself"
      actions={
        <Column style={{ width: 270 }}>
          <PaymentSearch onSubmitEditing={({ nativeEvent }) => findTransactions(nativeEvent.text)} />
        </Column>
      }
      panel={
        chosen && (
          <CasePanel
            key={chosen.id}
            id={chosen.paymentId}
            flagId={chosen.id}
            onClose={() => setChosen(undefined)}
          />
        )
      }
    >
      <Row wrap>
        <Chip
          label={counts ? `To review · ${formatCount(counts.open)}` : 'To review'}
          selected={status === 'open'}
          onPress={() => setStatus('open')}
        />
        <Chip
          label={counts ? `Resolved · ${formatCount(counts.resolvedToday)} today` : 'Resolved'}
          selected={status === 'resolved'}
          onPress={() => setStatus('resolved')}
        />
      </Row>
      <Table query={flags} columns={COLUMNS} empty={NONE[status]} openId={chosen?.id} onOpen={setChosen} />
      <Loaded query={lastCheck} skeleton={[200]}>
        {(books) => <BooksCard books={books} />}
      </Loaded>
    </ConsoleScreen>
  );
}

export const flagsPage: ConsolePage = {
  slug: 'flags',
  label: 'Flagged',
  icon: Flag,
  place: 'admin',
  Page: Flags,
  Count: OpenCount,
};
