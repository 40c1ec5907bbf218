import { Text as NativeText, type TextProps } from 'react-native';
import { useColours } from './theme';
import { type Colour, font, type } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  colour?: Colour;
  strong?: boolean;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', strong, align, grow, style, ...rest }: Props) {
  const colours = useColours();
  return (
    <NativeText
      style={[
        type[variant],
        { color: colours[colour], textAlign: align },
        strong && { fontFamily: font.strong },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

export const Heading = ({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) => (
  <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'subheading'} {...rest} />
);
