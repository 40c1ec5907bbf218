import ScanLine from 'lucide-react-native/icons/scan-line';
import { ActivityIndicator } from 'react-native';
import { serverNow } from '../../api/clock';
import { Column } from '../../ui/layout';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import type { Scans } from './use-scans';
import { VerdictPanel } from './verdict-panel';
import { explain, NOT_CHECKED, rulingOn } from './words';

/** Where the latest scan stands. */
export function Outcome({ scans: { verdict, error, isPending } }: { scans: Scans }) {
  const { ink } = useColours();
  if (verdict) {
    return (
      <VerdictPanel ruling={rulingOn(verdict)} ticket={verdict.ticket} note={explain(verdict, serverNow())} />
    );
  }
  if (error) return <VerdictPanel ruling={NOT_CHECKED} note={error.message} />;
  if (isPending) {
    return (
      <Column gap={12} align="center">
        <ActivityIndicator aria-hidden size="large" color={ink} />
        <Text variant="title">Checking…</Text>
      </Column>
    );
  }
  return (
    <Empty
      icon={ScanLine}
      title="Waiting for a ticket"
      detail="Hold each QR code up to the camera. No need to tap between guests."
    />
  );
}
