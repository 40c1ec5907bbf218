import { describeCap, type Freezer, FROZEN_WORDS } from '@faaji/contract/restrictions';
import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { useFreshCode } from '../pin/fresh-code';
import { ContactSupport } from '../support';
import { UnfreezeSheet } from './unfreeze-sheet';
import { describeLock, useRestrictions } from './use-restrictions';

/** Says that the account is frozen, locked or capped, and how that ends. */
export function Restrictions() {
  const { frozenBy, lockedUntil, cap } = useRestrictions();
  if (frozenBy) return <Frozen by={frozenBy} />;
  if (lockedUntil) return <Locked until={lockedUntil} />;
  return cap && <Callout tone="wait">{describeCap(cap)}</Callout>;
}

function Locked({ until }: { until: string }) {
  const minutes = Math.max(1, Math.round((Date.parse(until) - useNow(SECOND_MS)) / MINUTE_MS));
  return (
    <Card padding={12}>
      <Row role="status" gap={12}>
        <IconDisc glyph={LockKeyhole} tone="bad" size={size.touch} solid />
        <Column grow>
          <Text variant="small" strong>
            Payments are locked for {plural(minutes, 'minute')}
          </Text>
          <Text variant="small" colour="muted">
            {describeLock(until)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function Frozen({ by }: { by: Freezer }) {
  const [lifting, setLifting] = useState(false);
  const offlineReason = useOfflineReason();
  const sending = useFreshCode();

  function start() {
    sending.mutate();
    setLifting(true);
  }

  return (
    <Card padding={12}>
      <Row role="status" gap={12}>
        <IconDisc glyph={Snowflake} size={size.touch} solid />
        <Text variant="small" strong grow>
          {FROZEN_WORDS[by]}
        </Text>
      </Row>
      {by === 'customer' ? (
        <Button compact label="Unfreeze" disabledBecause={offlineReason} onPress={start} />
      ) : (
        <ContactSupport />
      )}
      {lifting && <UnfreezeSheet sending={sending} onClose={() => setLifting(false)} />}
    </Card>
  );
}
