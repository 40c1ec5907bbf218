import type { ActivityEntry } from '@faaji/contract/api/activity';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { router } from 'expo-router';
import { STATUSES } from '../../core/checkout/statuses';
import { SERVICES } from '../../core/services';
import { IconDisc } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Item } from '../../ui/rows';
import { Text } from '../../ui/text';

export function EntryRow({ entry, now }: { entry: ActivityEntry; now: number }) {
  const { id, type, status, direction, title, amountKobo, totalKobo, points, createdAt } = entry;
  const { label, tone } = STATUSES[entry.held ? 'held' : status];
  const succeeded = status === 'success' && !entry.held;
  const gained = succeeded && direction === 'in';
  const change = direction === 'in' ? `+${formatNaira(amountKobo)}` : formatNaira(-totalKobo);
  return (
    <Item
      title={title}
      subtitle={formatWhen(createdAt, now)}
      before={<IconDisc glyph={SERVICES[type].icon} tone={succeeded && !gained ? 'link' : tone} size={36} />}
      after={
        <Column align="flex-end" gap={4}>
          <Text
            variant="small"
            strong
            colour={gained ? 'good' : 'ink'}
            style={status === 'failed' && { textDecorationLine: 'line-through' }}
          >
            {status === 'failed' ? formatNaira(totalKobo) : change}
          </Text>
          <Text variant="caption" strong={!succeeded} colour={succeeded ? 'muted' : tone}>
            {succeeded && points > 0 ? `+${plural(points, 'point')}` : label}
          </Text>
        </Column>
      }
      onPress={() => router.push(`/payments/${id}`)}
    />
  );
}
