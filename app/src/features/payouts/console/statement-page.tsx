import type { StoreStatement } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import { datesError, statementFileName } from '@faaji/contract/statement';
import { formatDay } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useApi, usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { useOfflineReason } from '../../../api/connection';
import { useDownload } from '../../../api/download';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { Figures } from '../../../core/console/figures';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Table, type TableColumn } from '../../../core/console/table';
import { PeriodField, thisMonth } from '../../../core/period-field';
import { Amount } from '../../../ui/amount';
import { Button } from '../../../ui/button';
import { Callout, Failure } from '../../../ui/callout';
import { Card, Divider, Row } from '../../../ui/layout';
import { Fact, Section } from '../../../ui/rows';
import { Empty, Loaded } from '../../../ui/states';
import { Heading, Text } from '../../../ui/text';
import { PayoutList } from './payout-list';

const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 340 };

const COLUMNS: TableColumn<StoreStatement['days'][number] & { id: string }>[] = [
  { title: 'Day', cell: ({ day }) => formatDay(day, serverNow()) },
  { title: 'Sales', right: true, titled: true, cell: (day) => formatNaira(day.salesKobo) },
  { title: 'Refunds', right: true, titled: true, cell: (day) => formatNaira(-day.refundsKobo) },
  { title: 'Points', right: true, titled: true, cell: (day) => formatNaira(-day.pointsKobo) },
  { title: 'Payouts', right: true, titled: true, cell: (day) => formatNaira(-day.payoutsKobo) },
  { title: 'Balance', right: true, titled: true, cell: (day) => formatNaira(day.closingKobo) },
];

function Statement() {
  const params = { storeId: useWorkplace().id };
  const [dates, setDates] = useState(thisMonth);
  const problem = datesError(dates);
  const statement = useApi('GET /stores/:storeId/statement', { params, query: dates }, { enabled: !problem });
  const download = useDownload('GET /stores/:storeId/statement/csv');
  const offline = useOfflineReason();

  return (
    <ConsoleScreen
      title="Statement"
      subtitle="A sale is payable the next day, and a ticket the day after its show."
      actions={
        <Button
          compact
          variant="main"
          icon={Download}
          label="Save as CSV"
          busy={download.isPending}
          disabledBecause={problem ? 'Check the dates.' : offline}
          onPress={() => download.mutate({ params, query: dates, fileName: statementFileName(dates) })}
        />
      }
    >
      <Failure error={download.error} />
      <Row wrap gap={16} align="stretch">
        <Card style={HALF}>
          <Heading>Period</Heading>
          <PeriodField value={dates} onChange={setDates} />
        </Card>
        <Card gap={8} role="group" aria-label="Totals" style={HALF}>
          {problem ? (
            <Callout tone="bad">{problem}</Callout>
          ) : (
            <Loaded query={statement} skeleton={[176]}>
              {(totals) => <Totals {...totals} />}
            </Loaded>
          )}
        </Card>
      </Row>
      {statement.data && (
        <>
          <Figures figures={balanceFigures(statement.data)} />
          <Section title="By day">
            <Table
              query={{ ...statement, data: statement.data.days.map((day) => ({ ...day, id: day.day })) }}
              columns={COLUMNS}
              empty={<Empty icon={CalendarDays} title="No money moved" detail="Choose a longer period." />}
            />
          </Section>
        </>
      )}
      <PayoutList query={usePages('GET /stores/:storeId/payouts', { params })} />
    </ConsoleScreen>
  );
}

const balanceFigures = ({ owedKobo, payableKobo }: StoreStatement) => [
  { label: owedKobo < 0 ? 'You owe now' : 'Owed to you now', kobo: Math.abs(owedKobo) },
  { label: 'Payable now', kobo: payableKobo },
  { label: 'Not payable yet', kobo: Math.max(0, owedKobo - payableKobo) },
];

const Totals = (totals: StoreStatement) => (
  <>
    <Fact label="Opening balance" value={formatNaira(totals.openingKobo)} />
    <Fact label={`Sales, from ${plural(totals.orders, 'payment')}`} value={formatNaira(totals.salesKobo)} />
    <Fact label="Refunds" value={formatNaira(-totals.refundsKobo)} />
    <Fact label="Customers’ points" value={formatNaira(-totals.pointsKobo)} />
    <Fact label="Payouts" value={formatNaira(-totals.payoutsKobo)} />
    <Divider />
    <Row wrap justify="space-between">
      <Text strong>Closing balance</Text>
      <Amount kobo={totals.closingKobo} />
    </Row>
  </>
);

export const statementPage: ConsolePage = {
  slug: 'statement',
  label: 'Statement',
  icon: Wallet,
  place: 'store',
  ownerOnly: true,
  Page: Statement,
};
