import { formatWhen } from '@faaji/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { toServerTime, useNow } from '../api/clock';
import { useOnline } from '../api/connection';
import { useStaleSince } from '../api/freshness';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';

/** The age of an answer, from its query's `dataUpdatedAt`. */
export const LastUpdated = ({ at, colour }: { at: number } & Pick<ComponentProps<typeof Text>, 'colour'>) => (
  <Text variant="caption" colour={colour}>
    Last updated: {formatWhen(toServerTime(at), useNow())}
  </Text>
);

/** Says that the network or the server is away, and how old that leaves the screen. */
export function OfflineBanner({ note }: { note?: string }) {
  const { ink } = useColours();
  const online = useOnline();
  const staleSince = useStaleSince();
  if (online && staleSince === undefined) return null;
  return (
    <Row
      role="status"
      gap={12}
      padding={12}
      style={{ marginHorizontal: 16, marginBottom: 8, borderRadius: radius.control, backgroundColor: ink }}
    >
      <Icon glyph={online ? Clock : WifiOff} colour="canvas" />
      <Column grow>
        <Text variant="small" strong colour="canvas">
          {online ? 'We couldn’t refresh this.' : 'You’re offline.'} {note}
        </Text>
        {!online && (
          <Text variant="small" colour="canvas">
            Payments are off until you reconnect.
          </Text>
        )}
        {staleSince !== undefined && <LastUpdated at={staleSince} colour="canvas" />}
      </Column>
    </Row>
  );
}
