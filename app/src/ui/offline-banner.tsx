import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline } from '../api/connection';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';

export function OfflineBanner({ note }: { note?: string }) {
  const { ink } = useColours();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      gap={12}
      padding={12}
      style={{ marginHorizontal: 16, marginBottom: 8, borderRadius: radius.control, backgroundColor: ink }}
    >
      <Icon glyph={WifiOff} colour="canvas" />
      <Column grow>
        <Text variant="small" strong colour="canvas">
          You’re offline. {note}
        </Text>
        <Text variant="small" colour="canvas">
          Payments are off until you reconnect.
        </Text>
      </Column>
    </Row>
  );
}
