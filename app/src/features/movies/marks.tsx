import Star from 'lucide-react-native/icons/star';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';

export const POSTER_RATIO = 1.5;

/** `1 h 52 min` */
export function formatRuntime(runtimeMinutes: number): string {
  const [hours, minutes] = [Math.floor(runtimeMinutes / 60), runtimeMinutes % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** A format or an age class, boxed as on a poster. */
export function Stamp({ label, solid }: { label: string; solid?: boolean }) {
  const { ink, edge } = useColours();
  const look = solid ? { borderColor: ink, backgroundColor: ink } : { borderColor: edge };
  return (
    <Column style={[{ paddingHorizontal: 6, paddingVertical: 1, borderRadius: 4, borderWidth: 1 }, look]}>
      <Text variant="caption" strong colour={solid ? 'canvas' : 'ink'}>
        {label}
      </Text>
    </Column>
  );
}

export function Rating({ rating }: { rating: number | null }) {
  const { action, actionEdge } = useColours();
  if (rating === null) return null;
  return (
    <Row gap={4} accessible role="img" aria-label={`Rated ${rating} out of 10`}>
      <Star size={14} color={actionEdge} fill={action} />
      <Text variant="small" strong>
        {rating.toFixed(1)}
      </Text>
    </Row>
  );
}
