import Check from 'lucide-react-native/icons/check';
import { IconDisc } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { type Colour, radius } from '../../ui/tokens';

const LOOKS = {
  plain: { fill: 'surface', edge: 'edge', text: 'ink' },
  picked: { fill: 'link', edge: 'link', text: 'canvas' },
  drawn: { fill: 'brand', edge: 'onBrandMuted', text: 'onBrand' },
  matched: { fill: 'goodSoft', edge: 'good', text: 'good' },
} satisfies Record<string, Record<'fill' | 'edge' | 'text', Colour>>;

type Look = keyof typeof LOOKS;

export function Ball({ number, look, size = 34 }: { number: number; look: Look; size?: number }) {
  const colours = useColours();
  const { fill, edge, text } = LOOKS[look];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colours[edge],
        backgroundColor: colours[fill],
      }}
    >
      <Text variant="small" strong colour={text} maxFontSizeMultiplier={1.4}>
        {number}
      </Text>
      {look === 'matched' && (
        <Column style={{ position: 'absolute', top: -7, right: -4 }}>
          <IconDisc solid glyph={Check} tone="good" size={16} />
        </Column>
      )}
    </Column>
  );
}

interface Props {
  label: string;
  numbers: number[];
  look: Look;
  /** Numbers that are among these get a tick. */
  drawn?: number[] | null;
}

export function Balls({ label, numbers, look, drawn }: Props) {
  const spoken = numbers.map((number) => (drawn?.includes(number) ? `${number} matched` : number));
  return (
    <Row accessible role="img" aria-label={`${label}: ${spoken.join(', ')}`} gap={4}>
      {numbers.map((number) => (
        <Ball key={number} number={number} look={drawn?.includes(number) ? 'matched' : look} />
      ))}
    </Row>
  );
}
