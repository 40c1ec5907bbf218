import type { LotteryEntry } from '@faaji/contract/api/lottery';
import { formatNaira } from '@faaji/contract/money';
import { router } from 'expo-router';
import Clover from 'lucide-react-native/icons/clover';
import { usePages } from '../../api/client';
import { Card, Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Balls } from './balls';
import { ResultRow } from './result-row';

const VERDICTS = { pending: 'Could win', won: 'Won', lost: 'No win' };

export function EntriesScreen() {
  const entries = usePages('GET /lottery/entries', {});
  const firstOfDraw = new Set(
    entries.data?.filter(({ draw }, index, all) => all[index - 1]?.draw.id !== draw.id),
  );
  return (
    <Screen title="My entries" scroll={false}>
      <PagedList
        query={entries}
        renderItem={(entry) => (
          <>
            {firstOfDraw.has(entry) && <ResultRow draw={entry.draw} />}
            <EntryCard entry={entry} />
          </>
        )}
        empty={
          <Empty
            icon={Clover}
            title="No entries yet"
            detail="Your numbers will show here, beside each draw’s result."
            action={{ label: 'Pick numbers', onPress: () => router.dismissTo('/lottery') }}
          />
        }
      />
    </Screen>
  );
}

function EntryCard({ entry: { paymentId, numbers, status, winningsKobo, draw } }: { entry: LotteryEntry }) {
  const won = status === 'won';
  return (
    <Touchable accessibilityHint="Opens its receipt" onPress={() => router.push(`/payments/${paymentId}`)}>
      <Card padding={12}>
        <Row wrap justify="space-between">
          <Balls label="Your numbers" look="plain" numbers={numbers} drawn={draw.numbers} />
          <Column align="flex-end">
            <Text variant="caption" strong={won} colour={won ? 'good' : 'muted'}>
              {VERDICTS[status]}
            </Text>
            {status !== 'lost' && (
              <Text variant="small" strong colour={won ? 'good' : 'ink'}>
                {formatNaira(winningsKobo)}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
