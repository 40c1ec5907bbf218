import type { Recipient } from '@faaji/contract/api/send';
import { formatPhone } from '@faaji/contract/phone';
import { Avatar, initialsOf } from '../../core/avatar';
import { Rail } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export const RecentRecipients = ({
  people,
  onPick,
}: {
  people: Recipient[];
  onPick: (typed: string) => void;
}) => (
  <Column gap={8} role="group" aria-label="Recent">
    <Text variant="small" strong aria-hidden>
      Recent
    </Text>
    <Rail>
      {people.map(({ name, phone }) => (
        <Touchable
          key={phone}
          aria-label={[initialsOf(name), name, formatPhone(phone)].filter(Boolean).join(', ')}
          style={{ minWidth: 72, maxWidth: 200, gap: 4, alignItems: 'center', justifyContent: 'flex-start' }}
          onPress={() => onPick(formatPhone(phone))}
        >
          <Avatar name={name} />
          <Text variant="caption" align="center" numberOfLines={1}>
            {name?.split(' ')[0] ?? formatPhone(phone)}
          </Text>
        </Touchable>
      ))}
    </Rail>
  </Column>
);
