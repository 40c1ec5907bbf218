import type { Recipient } from '@faaji/contract/api/send';
import { CLAIM_DAYS } from '@faaji/contract/send';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useApi } from '../../api/client';
import { Avatar } from '../../core/avatar';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Item, ItemCard } from '../../ui/rows';
import { Skeleton } from '../../ui/states';

/** Says whose number it is. Someone who is `known` already costs no look-up. */
export function RecipientCard({ phone, known }: { phone: string; known?: Recipient }) {
  const lookUp = useApi('GET /recipients', { query: { phone } }, { enabled: !known });
  const recipient = known ?? lookUp.data;
  if (recipient) return <Owner name={recipient.name} />;
  if (lookUp.isPaused) return null;
  if (!lookUp.error) return <Skeleton heights={[70]} />;
  return (
    <Column gap={8}>
      <Failure error={lookUp.error} />
      <Button compact label="Check the name again" onPress={() => lookUp.refetch()} />
    </Column>
  );
}

const Owner = ({ name }: Pick<Recipient, 'name'>) => (
  <ItemCard>
    {name ? (
      <Item title={name} subtitle="Gets it at once. This can’t be undone." before={<Avatar name={name} />} />
    ) : (
      <Item
        title="No account yet"
        subtitle={`We’ll text them and hold the money for ${CLAIM_DAYS} days. You can take it back until they sign in.`}
        before={<IconDisc glyph={MessageSquare} tone="wait" />}
      />
    )}
  </ItemCard>
);
