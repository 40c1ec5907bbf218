import { formatTime } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { publicUrl } from '../../api/address';
import { useApi } from '../../api/client';
import { share } from '../../core/share';
import { Button, IconButton } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/loading-screen';
import { OfflineBanner } from '../../ui/offline-banner';
import { CENTRED_COLUMN, goBack } from '../../ui/screen';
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

  if (!movie.data) return <LoadingScreen title="Movie" query={movie} skeleton={[320, 56, 96]} />;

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
  const invitation = `${movie.data.title} on ${APP_NAME}: ${publicUrl(`/movies/${id}`)}`;
  return (
    <HeroScreen hero={<Hero movie={movie.data} />} footer={footer} onShare={() => share('Link', invitation)}>
      {!!schedule.data?.date && (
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

const OVER_PICTURE = { position: 'absolute', zIndex: 1, top: 12 } as const;

interface HeroScreenProps {
  hero: ReactNode;
  footer: ReactNode;
  onShare: () => unknown;
}

/** A screen whose picture runs to its edges, under buttons that stay in reach. */
function HeroScreen({ hero, footer, onShare, children }: PropsWithChildren<HeroScreenProps>) {
  const { canvas } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column grow style={{ backgroundColor: canvas, paddingBottom: bottom }}>
      {useIsFocused() && <StatusBar style="light" />}
      <Column style={{ height: top, backgroundColor: dark.canvas }} />
      <Column role="main" grow gap={8} style={CENTRED_COLUMN}>
        <Theme alwaysDark>
          <Column style={[OVER_PICTURE, { left: 16 }]}>
            <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
          </Column>
          <Column style={[OVER_PICTURE, { right: 16 }]}>
            <IconButton icon={Share} label="Share this movie" onPress={onShare} />
          </Column>
        </Theme>
        <ScrollView>
          <Deferred>
            {hero}
            <Column gap={16} padding={16}>
              {children}
            </Column>
          </Deferred>
        </ScrollView>
        <OfflineBanner />
        <Column padding={16} style={{ paddingTop: 0 }}>
          {footer}
        </Column>
      </Column>
    </Column>
  );
}
