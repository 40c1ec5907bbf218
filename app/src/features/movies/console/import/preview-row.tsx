import type { ImportRow } from '@faaji/contract/api/cinema-shapes';
import { formatNaira } from '@faaji/contract/money';
import { formatDateTime, formatTime } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../../ui/button';
import { Icon } from '../../../../ui/icon';
import { Column, Row } from '../../../../ui/layout';
import { Text } from '../../../../ui/text';
import { useColours } from '../../../../ui/theme';
import { radius } from '../../../../ui/tokens';

export const VERDICTS = {
  ready: { words: 'ready', tone: 'good', icon: Check },
  duplicate: { words: 'already there', tone: 'muted', icon: Copy },
  problem: { words: 'to fix', tone: 'bad', icon: TriangleAlert },
} as const;

export type OnMove = (row: number, startsAt: string) => void;

export function PreviewRow({
  row,
  status,
  showtime,
  typed,
  cause,
  freeAt,
  onMove,
}: ImportRow & { onMove: OnMove }) {
  const { bad, badSoft, line } = useColours();
  const { words, tone, icon } = VERDICTS[status];
  const look =
    status === 'problem'
      ? { borderWidth: 1, borderColor: bad, borderRadius: radius.control, backgroundColor: badSoft }
      : { borderBottomWidth: 1, borderColor: line };
  return (
    <Row role="listitem" aria-label={`Row ${row}, ${words}`} align="flex-start" padding={8} style={look}>
      <Text variant="small" colour="muted" style={{ minWidth: 18 }}>
        {row}
      </Text>
      <Column grow gap={4}>
        {showtime ? (
          <Column>
            <Text variant="small" strong>
              {showtime.title}
            </Text>
            <Text variant="caption">{formatDateTime(showtime.startsAt)}</Text>
            <Text variant="caption" colour="muted">
              {[showtime.screen, showtime.format, formatNaira(showtime.priceKobo)].join(' · ')}
            </Text>
          </Column>
        ) : (
          <Text variant="small">{typed}</Text>
        )}
        {cause ? (
          <Text variant="small" colour={tone}>
            {cause}
          </Text>
        ) : null}
        {freeAt ? (
          <Button compact label={`Move to ${formatTime(freeAt)}`} onPress={() => onMove(row, freeAt)} />
        ) : null}
      </Column>
      <Icon glyph={icon} size={16} colour={tone} />
    </Row>
  );
}
