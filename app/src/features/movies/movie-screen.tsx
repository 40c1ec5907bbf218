import { formatTime } from '@faaji/contract/time';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApi } from '../../api/client';
import { Button, IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { CENTRED_COLUMN, goBack, Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Theme, useColours } from '../../ui/theme';
import { dark } from '../../ui/tokens';
import { Filters, useFilter } from './filters';
import { Hero } from './hero';
import { CinemaTimes, Days } from './schedule';

export function MovieScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [date, setDate] = useState<string>();
  const [chosenId, setChosenId] = useState<string>();
  const query = { ...useFilter(), date };
  const movie = useApi('GET /movies/:id', { params: { id } });
  const schedule = useApi(
    'GET /movies/:id/schedule',
    { params: { id }, query },
    { placeholderData: keepPreviousData },
  );

  if (!movie.data) {
    return (
      <Screen title="Film">
        <Loaded query={movie} skeleton={[320, 56, 96]}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }

  // The days stay in place while another one loads; its times do not.
  const day = schedule.isPlaceholderData ? undefined : schedule.data;
  const open = day?.cinemas.flatMap(({ showtimes }) => showtimes).filter(({ seatsLeft }) => seatsLeft > 0);
  const chosen = open?.find((showtime) => showtime.id === chosenId) ?? open?.[0];
  const footer = chosen && (
    <Button
      variant="main"
      label={`Choose seats for ${formatTime(chosen.startsAt)}`}
      onPress={() => router.push(`/showtimes/${chosen.id}`)}
    />
  );
  return (
    <HeroScreen hero={<Hero movie={movie.data} />} footer={footer}>
      {schedule.data?.date && (
        <Days
          dates={schedule.data.dates}
          chosen={day?.date ?? date ?? schedule.data.date}
          onChoose={setDate}
        />
      )}
      <Loaded query={{ ...schedule, data: day }} skeleton={[102, 102]}>
        {({ cinemas }) =>
          cinemas.length > 0 ? (
            cinemas.map((cinema) => (
              <CinemaTimes key={cinema.id} cinema={cinema} chosenId={chosen?.id} onChoose={setChosenId} />
            ))
          ) : (
            <Empty icon={CalendarX} title="No showtimes here" detail="Try another city or cinema below." />
          )
        }
      </Loaded>
      <Filters />
    </HeroScreen>
  );
}

/** A screen whose picture runs to its edges, under a back button that stays in reach. */
function HeroScreen({ hero, footer, children }: PropsWithChildren<{ hero: ReactNode; footer: ReactNode }>) {
  const { canvas } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column grow style={{ backgroundColor: canvas, paddingBottom: bottom }}>
      {useIsFocused() && <StatusBar style="light" />}
      <Column style={{ height: top, backgroundColor: dark.canvas }} />
      <Column role="main" grow gap={8} style={CENTRED_COLUMN}>
        <Column style={{ position: 'absolute', zIndex: 1, top: 12, left: 16 }}>
          <Theme alwaysDark>
            <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
          </Theme>
        </Column>
        <ScrollView>
          {hero}
          <Column gap={16} padding={16}>
            {children}
          </Column>
        </ScrollView>
        <OfflineBanner />
        <Column padding={16} style={{ paddingTop: 0 }}>
          {footer}
        </Column>
      </Column>
    </Column>
  );
}
