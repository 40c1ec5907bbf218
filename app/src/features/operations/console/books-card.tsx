import type { BookCheck } from '@faaji/contract/api/books';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useApi } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { Amount } from '../../../ui/amount';
import { Icon } from '../../../ui/icon';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Fact } from '../../../ui/rows';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

export const useLastCheck = () => useApi('GET /admin/books', { query: { last: true } });

export const BooksCard = ({ books }: { books: BookCheck }) => (
  <Card>
    <Row wrap gap={16} align="stretch">
      <Verdict books={books} />
      <Column gap={4} style={{ flexGrow: 4, flexShrink: 1, flexBasis: 290 }}>
        <Fact label="Customers’ wallets" value={formatNaira(books.walletsKobo)} />
        <Fact label="Customers’ points" value={formatNaira(books.pointsKobo)} />
        <Fact label="Owed to stores" value={formatNaira(books.storesKobo)} />
        <Fact label="Owed to providers" value={formatNaira(books.providersKobo)} />
        <Fact label="Held for pending orders" value={formatNaira(books.clearingKobo)} />
        <Fact label="Held for transfers" value={formatNaira(books.heldKobo)} />
        <Fact label="Fees earned" value={formatNaira(books.feesKobo)} />
        <Fact label="Our cost of points" value={formatNaira(books.rewardsKobo)} />
        <Divider />
        <Fact label="Total in the books" value={formatNaira(books.totalKobo)} />
        <Fact label="Money in, less money out" value={formatNaira(books.cashKobo)} />
      </Column>
    </Row>
  </Card>
);

function Verdict({ books: { exact, faults, totalKobo, cashKobo, checkedAt } }: { books: BookCheck }) {
  const tone = exact ? 'good' : 'bad';
  const backgroundColor = useColours()[`${tone}Soft`];
  return (
    <Column
      gap={16}
      padding={16}
      justify="space-between"
      style={{ flexGrow: 1, flexBasis: 200, borderRadius: radius.control, backgroundColor }}
    >
      <Row>
        <Icon glyph={exact ? Scale : TriangleAlert} colour={tone} />
        <Heading grow colour={tone}>
          {exact ? 'Books balance' : `${plural(faults.length, 'fault')} in the books`}
        </Heading>
      </Row>
      <Column>
        <Text variant="caption" colour="muted">
          Difference
        </Text>
        <Amount variant="title" kobo={totalKobo - cashKobo} />
        <Text variant="caption" colour="muted">
          Checked: {formatWhen(checkedAt, useNow())}
        </Text>
      </Column>
    </Column>
  );
}
