import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { checkConnection } from '../api/connection';
import { hasCode } from '../api/errors';
import { Button } from './button';
import { type Glyph, IconDisc } from './icon';
import { Column } from './layout';
import { goBack } from './screen';
import { Heading, Text } from './text';
import { useColours } from './theme';
import { radius, type Tone } from './tokens';

interface EmptyProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail?: string;
  action?: { label: string; icon?: Glyph; onPress: () => unknown };
}

/** Why there is nothing to show, and the next step. */
export const Empty = ({ icon, tone, title, detail, action }: EmptyProps) => (
  <Column gap={12} padding={24} align="center">
    <IconDisc glyph={icon} tone={tone} size={56} />
    <Column gap={4}>
      <Heading align="center">{title}</Heading>
      {detail ? (
        <Text variant="small" colour="muted" align="center">
          {detail}
        </Text>
      ) : null}
    </Column>
    {action && <Button compact {...action} />}
  </Column>
);

/** Blocks of these heights, where the content is about to be. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: number[] }) {
  const backgroundColor = useColours().sunken;
  return (
    <Column gap={12} role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <Column key={index} style={{ height, borderRadius: radius.card, backgroundColor }} />
      ))}
    </Column>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Shows a query's data, however old; and until there is some, its loading, offline or error state. */
export function Loaded<Data>({
  query,
  skeleton,
  children,
}: {
  query: Loadable<Data>;
  skeleton?: number[];
  children: (data: Data) => ReactNode;
}) {
  const retry = { label: 'Try again', icon: RotateCw };
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <Empty
        icon={WifiOff}
        tone="muted"
        title="No connection"
        detail="This will load as soon as you are back online."
        action={{ ...retry, onPress: checkConnection }}
      />
    );
  }
  if (hasCode(query.error, 'not_found')) {
    return (
      <Empty
        icon={SearchX}
        tone="muted"
        title="Nothing here"
        detail={query.error?.message}
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (query.error) {
    return (
      <Empty
        icon={TriangleAlert}
        tone="bad"
        title="That didn’t load"
        detail={query.error.message}
        action={{ ...retry, onPress: query.refetch }}
      />
    );
  }
  return <Skeleton heights={skeleton} />;
}
