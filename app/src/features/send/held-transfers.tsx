import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { formatDate } from '@faaji/contract/time';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useApi } from '../../api/client';
import { IconDisc } from '../../ui/icon';
import { CHEVRON } from '../../ui/menu-item';
import { Item, ItemCard, Section } from '../../ui/rows';

export function HeldTransfers() {
  const held = useApi('GET /transfers/held', { query: { limit: LIMITS.pageItems } }).data?.items ?? [];
  if (held.length === 0) return null;
  return (
    <Section title="Not claimed yet">
      <ItemCard>
        {held.map(({ id, phone, amountKobo, expiresAt }) => (
          <Item
            key={id}
            title={`${formatNaira(amountKobo)} for ${formatPhone(phone)}`}
            subtitle={`Comes back on ${formatDate(expiresAt)}`}
            before={<IconDisc glyph={Clock} tone="wait" size={36} />}
            after={CHEVRON}
            onPress={() => router.push(`/payments/${id}`)}
          />
        ))}
      </ItemCard>
    </Section>
  );
}
