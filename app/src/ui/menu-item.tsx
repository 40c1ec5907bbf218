import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { type Glyph, Icon, IconDisc } from './icon';
import { Item } from './rows';
import { size, type Tone } from './tokens';

export const CHEVRON = <Icon glyph={ChevronRight} colour="muted" />;

export const MenuItem = ({
  icon,
  tone,
  ...item
}: ComponentProps<typeof Item> & { icon: Glyph; tone?: Tone }) => (
  <Item
    wholeTitle
    before={<IconDisc glyph={icon} tone={tone} size={size.touch} />}
    after={CHEVRON}
    {...item}
  />
);
