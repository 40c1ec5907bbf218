import Accessibility from 'lucide-react-native/icons/accessibility';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';

export type SeatState = 'free' | 'selected' | 'taken' | 'blocked';

const LOOKS = {
  free: { fill: 'surface', edge: 'edge' },
  selected: { fill: 'link', edge: 'link' },
  taken: { fill: 'sunken', edge: 'sunken' },
  blocked: { fill: 'waitSoft', edge: 'wait' },
} as const;

interface Props {
  state: SeatState;
  size: number;
  name?: string;
  wheelchair?: boolean;
}

/** Each state has a mark of its own, as well as a colour. */
export function SeatDrawing(props: Props) {
  const { state, size, wheelchair } = props;
  const colours = useColours();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / (wheelchair ? 2 : 4),
        borderWidth: 1,
        borderColor: colours[LOOKS[state].edge],
        backgroundColor: colours[LOOKS[state].fill],
      }}
    >
      <Mark {...props} />
    </Column>
  );
}

function Mark({ state, size, name, wheelchair }: Props) {
  if (state === 'selected') return <Icon glyph={Check} size={size * 0.6} colour="canvas" />;
  if (state === 'blocked') return <Icon glyph={Lock} size={size * 0.5} colour="wait" />;
  if (state === 'free' && wheelchair) return <Icon glyph={Accessibility} size={size * 0.6} colour="link" />;
  // Text, because hundreds of drawn crosses would slow a cheap phone.
  const taken = state === 'taken';
  return (
    <Text
      variant={taken ? 'body' : 'caption'}
      strong={!taken}
      colour={taken ? 'muted' : 'ink'}
      maxFontSizeMultiplier={1.1}
    >
      {taken ? '×' : name}
    </Text>
  );
}

const KEY = [
  { label: 'Free', state: 'free' },
  { label: 'Selected', state: 'selected' },
  { label: 'Taken', state: 'taken' },
  { label: 'Box office', state: 'blocked' },
  { label: 'Wheelchair', state: 'free', wheelchair: true },
] as const;

export const Legend = ({ boxOffice }: { boxOffice?: boolean }) => (
  <Row aria-hidden wrap justify="center" gap={12} padding={8}>
    {KEY.filter(({ state }) => boxOffice || state !== 'blocked').map(({ label, ...look }) => (
      <Row key={label} gap={4}>
        <SeatDrawing size={20} {...look} />
        <Text variant="caption" colour="muted">
          {label}
        </Text>
      </Row>
    ))}
  </Row>
);
