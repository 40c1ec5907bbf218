import type { ListedMovie } from '@faaji/contract/api/movies';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { SearchField } from '../../ui/fields';
import { Column, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Picture } from '../../ui/picture';
import { Screen, useColumnWidth } from '../../ui/screen';
import { useSettled } from '../../ui/settled';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { Theme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { clearFilters, Filters, useFilter } from './filters';
import { POSTER_RATIO, Rating, Stamp } from './marks';

export function MoviesScreen() {
  const filter = useFilter();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const movies = usePages('GET /movies', { query: { ...filter, search } });
  const showAll = () => {
    setTyped('');
    clearFilters();
  };
  const header = (
    <>
      <SearchField
        label="Search movies"
        placeholder="Search by title or genre"
        value={typed}
        onChangeText={setTyped}
      />
      <Filters />
    </>
  );
  const empty =
    search || filter.cinemaId || filter.imax ? (
      <Empty
        icon={Search}
        title="No movies match"
        detail={`Nothing like that is showing in ${filter.city}.`}
        action={{ label: 'Show all movies', onPress: showAll }}
      />
    ) : (
      <Empty
        icon={Film}
        title={`Nothing is showing in ${filter.city}`}
        detail="Choose another city above, or check later."
        action={{ label: 'Check again', onPress: movies.refetch }}
      />
    );
  return (
    <Screen title="Movies" scroll={false}>
      <PagedList
        query={movies}
        columns={2}
        header={header}
        empty={empty}
        renderItem={(movie) => <MovieTile movie={movie} />}
      />
    </Screen>
  );
}

/** The list's two margins and the gap between its columns. */
const GUTTERS = 16 + 12 + 16;

function MovieTile({ movie }: { movie: ListedMovie }) {
  const width = (useColumnWidth() - GUTTERS) / 2;
  return (
    <Touchable onPress={() => router.push(`/movies/${movie.id}`)} style={{ width, gap: 8, paddingBottom: 4 }}>
      <Picture
        url={movie.posterUrl}
        width={width}
        height={width * POSTER_RATIO}
        corner={radius.card}
        placeholder={Film}
      />
      <Column>
        <Text strong numberOfLines={2}>
          {movie.title}
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          <Rating rating={movie.rating} />
          <Text variant="small" colour="muted" style={{ flexShrink: 1 }}>
            {movie.genre}
          </Text>
        </Row>
      </Column>
      {movie.isImax && (
        <Column style={{ position: 'absolute', top: 12, left: 12 }}>
          <Theme alwaysDark>
            <Stamp label="IMAX" solid />
          </Theme>
        </Column>
      )}
    </Touchable>
  );
}
