import { formatNaira } from '@faaji/contract/money';
import { Text } from './text';
import type { Colour } from './tokens';

const SMALLER = {
  display: 'title',
  title: 'heading',
  heading: 'subheading',
  subheading: 'subheading',
} as const;

/** Longer than `₦999,999.00`, an amount steps down a size to stay on one line. */
const LONGEST_AT_FULL_SIZE = 11;

interface Props {
  kobo: number;
  variant?: keyof typeof SMALLER;
  colour?: Colour;
  /** Sets the kobo smaller, in this colour. */
  koboColour?: Colour;
  /** Keeps its size however long it is, to match the figures beside it. */
  fixedSize?: boolean;
}

/** A prominent amount. In running text, use `formatNaira`. */
export function Amount({ kobo, variant: wanted = 'heading', colour, koboColour, fixedSize }: Props) {
  const text = formatNaira(kobo);
  const variant = !fixedSize && text.length > LONGEST_AT_FULL_SIZE ? SMALLER[wanted] : wanted;
  const digitsAt = text.indexOf('₦') + 1;
  return (
    <Text variant={variant} colour={colour} maxFontSizeMultiplier={variant === 'display' ? 1 : 1.3}>
      {/* This face sets ₦ hard against the first digit. */}
      <Text variant={variant} colour={colour} style={{ letterSpacing: 1.5 }}>
        {text.slice(0, digitsAt)}
      </Text>
      {text.slice(digitsAt, -3)}
      <Text variant={koboColour ? SMALLER[variant] : variant} colour={koboColour ?? colour}>
        {text.slice(-3)}
      </Text>
    </Text>
  );
}
