import type { Draw } from '@faaji/contract/api/lottery';
import { formatCountdown, formatWhen, HOUR_MS, SECOND_MS } from '@faaji/contract/time';
import { useEffect } from 'react';
import { refreshAll } from '../../api/client';
import { useNow } from '../../api/clock';
import { Amount } from '../../ui/amount';
import { BrandCard } from '../../ui/brand-card';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

export function DrawCard({ draw }: { draw: Draw }) {
  return (
    <BrandCard gap={12}>
      <Heading colour="onBrand" style={{ maxWidth: '75%' }}>
        {draw.name}
      </Heading>
      <Column>
        <Text variant="small" colour="onBrandMuted">
          Top prize
        </Text>
        <Amount
          variant="display"
          colour="onBrand"
          koboColour="onBrandMuted"
          kobo={Math.max(0, ...draw.prizes.map(({ prizeKobo }) => prizeKobo))}
        />
      </Column>
      <Countdown closesAt={draw.closesAt} />
    </BrandCard>
  );
}

function Countdown({ closesAt }: { closesAt: string }) {
  const now = useNow(SECOND_MS);
  const leftMs = Math.ceil((Date.parse(closesAt) - now) / SECOND_MS) * SECOND_MS;
  const closed = leftMs <= 0;
  // The draw after it takes its place.
  useEffect(() => {
    if (closed) void refreshAll();
  }, [closed]);

  return (
    <Row wrap justify="space-between">
      <Column style={{ flexShrink: 1 }}>
        <Text variant="small" colour="onBrandMuted">
          Entries close
        </Text>
        <Text strong colour="onBrand">
          {formatWhen(closesAt, now)}
        </Text>
      </Column>
      <Column role="timer" align="flex-end">
        <Text variant="small" colour="onBrandMuted">
          Time left
        </Text>
        <Text strong colour="onBrand" style={{ fontVariant: ['tabular-nums'] }}>
          {closed ? 'Closed' : `${Math.floor(leftMs / HOUR_MS)}:${formatCountdown(leftMs % HOUR_MS)}`}
        </Text>
      </Column>
    </Row>
  );
}
