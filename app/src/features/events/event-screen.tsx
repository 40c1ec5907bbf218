import type { LiveEvent } from '@faaji/contract/api/events';
import { whySalesEnded } from '@faaji/contract/events';
import { LIMITS } from '@faaji/contract/limits';
import { SECOND_MS } from '@faaji/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import { BannerCard } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/loading-screen';
import { Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Order } from './order';
import { TierRow } from './tier-row';
import { WhenAndWhere } from './when-and-where';

// Counts go out of date while people decide, and at once when a checkout comes back sold out.
const FRESH = { staleTime: 0, refetchInterval: 20 * SECOND_MS };

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useApi('GET /events/:id', { params: { id } }, FRESH);
  if (event.data) return <Details event={event.data} />;
  return <LoadingScreen title="Event" query={event} skeleton={[300, 64, 64]} />;
}

function Details({ event }: { event: LiveEvent }) {
  const [chosenId, setChosenId] = useState<string>();
  const [wanted, setWanted] = useState(1);
  const ended = whySalesEnded(event, useNow());
  const open = ended ? [] : event.tiers.filter(({ remaining }) => remaining > 0);
  const chosen = open.find(({ id }) => id === chosenId) ?? open[0];
  const most = Math.min(chosen?.remaining ?? 0, LIMITS.ticketsPerOrder);

  const footer = chosen ? (
    <Order tier={chosen} quantity={Math.min(wanted, most)} most={most} onQuantity={setWanted} />
  ) : (
    <>
      <Callout tone="muted">{ended || 'This event has sold out.'}</Callout>
      <Button variant="main" label="See other events" onPress={() => router.dismissTo('/events')} />
    </>
  );
  return (
    <Screen title="Event" footer={footer}>
      <BannerCard imageUrl={event.imageUrl} placeholder={CalendarDays}>
        <Heading variant="heading">{event.title}</Heading>
        <WhenAndWhere event={event} />
      </BannerCard>
      {!ended && (
        <Column gap={8} role="radiogroup" aria-label="Ticket tiers">
          {event.tiers.map((tier) => (
            <TierRow
              key={tier.id}
              tier={tier}
              selected={tier === chosen}
              onSelect={() => setChosenId(tier.id)}
            />
          ))}
        </Column>
      )}
      <Section title="About">
        {event.about ? <Text colour="muted">{event.about}</Text> : null}
        <Text variant="small" colour="muted">
          Organised by {event.organiser}. You can pass a ticket on to a friend until the event starts.
        </Text>
      </Section>
    </Screen>
  );
}
