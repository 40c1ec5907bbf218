import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius, type Tone } from './tokens';

const GLYPHS = { link: Info, muted: Info, good: Check, bad: TriangleAlert, wait: Clock };

export function Callout({ tone = 'link', children }: PropsWithChildren<{ tone?: Tone }>) {
  const backgroundColor = useColours()[`${tone}Soft`];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      padding={12}
      align="flex-start"
      style={{ borderRadius: radius.control, backgroundColor }}
    >
      <Icon glyph={GLYPHS[tone]} colour={tone} />
      <Text variant="small" colour={tone} grow>
        {children}
      </Text>
    </Row>
  );
}

/** Why a save failed, while there is such a reason. */
export const Failure = ({ error }: { error: Error | null | undefined }) =>
  error && <Callout tone="bad">{error.message}</Callout>;
