import type { Notice } from '@faaji/contract/api/notices';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { Badge } from '../../ui/badge';
import { type Glyph, IconDisc } from '../../ui/icon';
import { Item } from '../../ui/rows';
import { SERVICES } from '../services';

const ICONS: Partial<Record<Notice['type'], Glyph>> = {
  ticket_received: Ticket,
  ticket_refunded: Ticket,
  order_status: SERVICES.food.icon,
  autorecharge_failed: SERVICES.airtime.icon,
  money_received: SERVICES.receive.icon,
  lottery_result: SERVICES.lottery.icon,
};

export function NoticeRow({ notice, now }: { notice: Notice; now: number }) {
  const { type, title, body, link, read, createdAt } = notice;
  // It keeps its mark for this visit, though opening the list has marked it read.
  const [isNew] = useState(!read);
  return (
    <Item
      title={title}
      wholeTitle
      subtitle={`${body}\n${formatWhen(createdAt, now)}`}
      before={<IconDisc glyph={ICONS[type] ?? Bell} tone={isNew ? 'link' : 'muted'} />}
      after={isNew && <Badge label="New" />}
      onPress={() => router.push(link)}
    />
  );
}
