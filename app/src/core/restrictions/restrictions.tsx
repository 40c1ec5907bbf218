import { describeCap, type Freezer, FROZEN_WORDS } from '@faaji/contract/restrictions';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFreshCode } from '../pin/fresh-code';
import { UnfreezeSheet } from './unfreeze-sheet';
import { useRestrictions } from './use-restrictions';

/** Says that the account is frozen, with the way out, or that its spending is capped. */
export function Restrictions() {
  const { frozenBy, cap } = useRestrictions();
  if (frozenBy) return <Frozen by={frozenBy} />;
  return cap && <Callout tone="wait">{describeCap(cap)}</Callout>;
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
        <IconDisc glyph={Snowflake} solid />
        <Text variant="small" strong grow>
          {FROZEN_WORDS[by]}
        </Text>
      </Row>
      {by === 'customer' && (
        <Button compact label="Unfreeze" disabledBecause={offlineReason} onPress={start} />
      )}
      {lifting && <UnfreezeSheet sending={sending} onClose={() => setLifting(false)} />}
    </Card>
  );
}
