import type { ListedMovie } from '@faaji/contract/api/cinema-shapes';
import { useState } from 'react';
import { usePages } from '../../../../api/client';
import { useWorkplace } from '../../../../core/console/pages';
import { Button } from '../../../../ui/button';
import { Callout } from '../../../../ui/callout';
import { Choice } from '../../../../ui/choice';
import { Column, Row } from '../../../../ui/layout';
import { Loaded } from '../../../../ui/states';
import { Touchable } from '../../../../ui/touchable';
import { MovieLine } from '../movies/movie-line';
import { useMovies } from '../movies/use-movies';

const MOVIES_OFFERED = 3;

interface Props {
  error?: string;
  onChange: (id: string) => void;
}

export function MoviePicker({ error, onChange }: Props) {
  const [chosen, setChosen] = useState<ListedMovie>();
  const { movies, box } = useMovies({ label: 'Search for the movie', error });
  function choose(movie?: ListedMovie) {
    setChosen(movie);
    onChange(movie?.id ?? '');
  }

  if (chosen) {
    return (
      <Row>
        <Column grow>
          <MovieLine movie={chosen} />
        </Column>
        <Button compact variant="link" label="Change movie" onPress={() => choose()} />
      </Row>
    );
  }
  function offer(matches: ListedMovie[]) {
    const offered = matches.filter(({ withdrawn }) => !withdrawn).slice(0, MOVIES_OFFERED);
    if (offered.length === 0) return <Callout>No such movie is listed. Add it under Movies.</Callout>;
    return offered.map((movie) => (
      <Touchable key={movie.id} onPress={() => choose(movie)}>
        <MovieLine movie={movie} />
      </Touchable>
    ));
  }
  return (
    <Column gap={8}>
      {box}
      <Loaded query={movies} skeleton={[48]}>
        {offer}
      </Loaded>
    </Column>
  );
}

export function ScreenPicker(props: Props & { value: string }) {
  const query = usePages('GET /stores/:storeId/screens', { params: { storeId: useWorkplace().id } });
  return (
    <Loaded query={query} skeleton={[68]}>
      {(screens) => {
        const names = new Map(
          screens.filter(({ withdrawn }) => !withdrawn).map(({ id, name }) => [id, name]),
        );
        if (names.size === 0) return <Callout tone="wait">Draw a screen under Screens first.</Callout>;
        return (
          <Choice
            label="Screen"
            options={[...names.keys()]}
            nameOf={(id) => names.get(id) ?? ''}
            {...props}
          />
        );
      }}
    </Loaded>
  );
}
