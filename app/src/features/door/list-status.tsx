import { addHeadcounts } from '@faaji/contract/door';
import { formatCount } from '@faaji/contract/money';
import { formatDateTime, formatTime, lagosDate } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import type { Readiness } from './use-offline-door';

function describeList(
  { status: { listedAt, shows }, sync }: Readiness,
  online: boolean,
  now: number,
): string {
  if (online && sync.isFirst) return 'Getting the list for offline use…';
  if (listedAt === undefined) return 'No list saved yet';
  if (online && !sync.error) return `Ready for offline · ${plural(addHeadcounts(shows).sold, 'ticket')}`;
  return `List from ${lagosDate(listedAt) === lagosDate(now) ? formatTime(listedAt) : formatDateTime(listedAt)}`;
}

/** One line, even as the offline banner, so that a small phone keeps the verdict and the count in view. */
function Banner({ readiness }: { readiness: Readiness }) {
  const [online, now, { ink, surface }] = [useOnline(), useNow(), useColours()];
  const { unsynced } = readiness.status;
  const colour = online ? 'muted' : 'canvas';
  return (
    <Row
      role="status"
      padding={4}
      style={{
        minHeight: 32,
        paddingLeft: 12,
        borderRadius: radius.control,
        backgroundColor: online ? surface : ink,
      }}
    >
      <Icon glyph={online ? ListChecks : WifiOff} size={16} colour={colour} />
      <Text variant="caption" strong grow colour={colour}>
        {!online && 'Offline · '}
        {describeList(readiness, online, now)}
      </Text>
      {unsynced > 0 && <Badge tone="wait" icon={CloudUpload} label={`${formatCount(unsynced)} to sync`} />}
    </Row>
  );
}

/** Whether the door can do without the network, and what it owes the server. */
export function ListStatus({ readiness, onConflicts }: { readiness: Readiness; onConflicts: () => void }) {
  const { unsaved, conflicts } = readiness.status;
  return (
    <Column gap={8} style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
      <Banner readiness={readiness} />
      {unsaved && (
        <Callout tone="wait">
          This device has no room to save. Keep the door open until it has synced.
        </Callout>
      )}
      {conflicts.length > 0 && (
        <Button
          compact
          variant="danger"
          icon={TriangleAlert}
          label={`Syncing found ${plural(conflicts.length, 'problem')}`}
          onPress={onConflicts}
        />
      )}
    </Column>
  );
}
