import type { PropsWithChildren } from 'react';
import type { Glyph } from './icon';
import { Card, Column } from './layout';
import { Picture } from './picture';
import { useColumnWidth } from './screen';
import { Touchable } from './touchable';

const RATIO = 9 / 16;
/** The screen's two margins and the card's two borders. */
const INSET = 2 * (16 + 1);

interface Props {
  imageUrl: string | null;
  placeholder: Glyph;
  onPress?: () => void;
}

/** A card as wide as the screen, with a picture across its top. */
export function BannerCard({ imageUrl, placeholder, onPress, children }: PropsWithChildren<Props>) {
  const width = useColumnWidth() - INSET;
  const card = (
    <Card gap={0} padding={0} style={{ overflow: 'hidden' }}>
      <Picture url={imageUrl} width={width} height={width * RATIO} corner={0} placeholder={placeholder} />
      <Column gap={8} padding={12}>
        {children}
      </Column>
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
