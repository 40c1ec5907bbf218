import { Children, createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColours } from './theme';
import { type Colour, font, type } from './tokens';

/** The display face lacks some Yoruba, Igbo and Hausa letters, and misplaces tone marks on others. */
const BEYOND_DISPLAY_FACE = /[\u0180-\u036f\u1e00-\u1eff]/;

const needsTextFace = (words: ReactNode) =>
  Children.toArray(words).some((part) => typeof part === 'string' && BEYOND_DISPLAY_FACE.test(part));

const LargestScale = createContext<number | undefined>(undefined);

/** For what never scrolls away: its text grows only so far, or it would crowd out the rest of the screen. */
export const FixedText = ({ children }: PropsWithChildren) => (
  <LargestScale value={1.3}>{children}</LargestScale>
);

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
  const inStrongFace = strong || (type[variant].fontFamily === font.display && needsTextFace(rest.children));
  return (
    <NativeText
      maxFontSizeMultiplier={use(LargestScale)}
      style={[
        type[variant],
        { color: colours[colour], textAlign: align },
        inStrongFace && { fontFamily: font.strong },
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
