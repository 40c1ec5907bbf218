import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Amount } from '../../../ui/amount';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

export const ChosenSeats = ({ seats, onRemove }: { seats: string[]; onRemove: (name: string) => void }) => (
  <ScrollView horizontal contentContainerStyle={{ gap: 8 }}>
    {seats.map((name) => (
      <SeatChip key={name} name={name} onRemove={onRemove} />
    ))}
  </ScrollView>
);

function SeatChip({ name, onRemove }: { name: string; onRemove: (name: string) => void }) {
  const { linkSoft } = useColours();
  return (
    <Touchable
      aria-label={`Remove seat ${name}`}
      onPress={() => onRemove(name)}
      style={{ paddingHorizontal: 12, borderRadius: radius.control, backgroundColor: linkSoft }}
    >
      <Row gap={4}>
        <Text variant="small" strong colour="link">
          {name}
        </Text>
        <Icon glyph={X} size={16} colour="link" />
      </Row>
    </Touchable>
  );
}

export const Total = ({ count, priceKobo }: { count: number; priceKobo: number }) => (
  <Row wrap justify="space-between" aria-live="polite" style={{ rowGap: 0 }}>
    <Text variant="small" colour="muted">
      {count > 0
        ? `Total · ${count} × ${formatNaira(priceKobo)}`
        : `Each, up to ${LIMITS.seatsPerHold} seats`}
    </Text>
    <Amount kobo={Math.max(count, 1) * priceKobo} variant="title" />
  </Row>
);

/** The panel under the map. Its colour runs on behind the home bar. */
export function Basket({ children }: PropsWithChildren) {
  const { surface, line } = useColours();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap={12}
      padding={16}
      style={{
        marginBottom: -bottom,
        paddingBottom: bottom + 16,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        boxShadow: `0 0 0 1px ${line}`,
        backgroundColor: surface,
      }}
    >
      {children}
    </Column>
  );
}
