import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Column } from './layout';
import { useColours } from './theme';
import { type Colour, radius, type Tone } from './tokens';

/** One icon, imported by its own path so that the rest stay out of the bundle. */
export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  colour = 'ink',
}: {
  glyph: Glyph;
  size?: number;
  colour?: Colour;
}) {
  return (
    <Column aria-hidden>
      <Drawing size={size} color={useColours()[colour]} />
    </Column>
  );
});

export function IconDisc({
  glyph,
  tone = 'link',
  size = 40,
  solid,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  solid?: boolean;
}) {
  const backgroundColor = useColours()[solid ? tone : (`${tone}Soft` as const)];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor }}
    >
      <Icon glyph={glyph} size={size / 2} colour={solid ? 'canvas' : tone} />
    </Column>
  );
}
