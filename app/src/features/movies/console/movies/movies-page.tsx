import type { ListedMovie } from '@faaji/contract/api/cinema-shapes';
import Film from 'lucide-react-native/icons/film';
import { useState } from 'react';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../../core/console/open-row';
import type { ConsolePage } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { Table, type TableColumn } from '../../../../core/console/table';
import { Badge } from '../../../../ui/badge';
import { Callout } from '../../../../ui/callout';
import { Empty } from '../../../../ui/states';
import { Text } from '../../../../ui/text';
import { MovieForm } from './movie-form';
import { MovieLine } from './movie-line';
import { useMovies } from './use-movies';

function statusOf({ withdrawn, editable }: ListedMovie) {
  if (withdrawn) return <Badge label="Withdrawn" tone="muted" />;
  return editable ? <Badge label="Listed" tone="good" /> : <Badge label="Shared" />;
}

const COLUMNS: TableColumn<ListedMovie>[] = [
  { title: 'Movie', share: 3, cell: (movie) => <MovieLine movie={movie} /> },
  { title: 'Status', right: true, cell: statusOf },
];

function MoviePanel({ movie, onClose }: { movie?: ListedMovie; onClose: () => void }) {
  // If another cinema schedules it meanwhile, the form stays, and saving says why it is refused.
  const [editable] = useState(movie?.editable);
  if (!movie || editable) return <MovieForm movie={movie} onClose={onClose} />;
  return (
    <Panel title="Shared movie" onClose={onClose}>
      <MovieLine movie={movie} />
      <Text variant="small">{movie.plot}</Text>
      <Callout>
        You can schedule it under Showtimes. Other cinemas share it, so ask an admin for changes.
      </Callout>
    </Panel>
  );
}

function Movies() {
  const { movies, search, box } = useMovies({ label: 'Search movies' });
  const { openId, row: movie, isNew, close } = useOpenRow(movies.data);

  return (
    <ConsoleScreen
      title="Movies"
      subtitle="One list for every cinema. Search before you add."
      actions={<AddButton label="Add movie" />}
      panel={(movie || isNew) && <MoviePanel key={openId} movie={movie} onClose={close} />}
    >
      {box}
      <Table
        query={movies}
        columns={COLUMNS}
        opens
        empty={
          <Empty
            icon={Film}
            title={search ? 'No movie has that title' : 'No movies yet'}
            detail="Add it with Add movie. It goes on sale once it has a showtime."
          />
        }
      />
    </ConsoleScreen>
  );
}

const page = { slug: 'movies', label: 'Movies', icon: Film, Page: Movies };
export const moviesPage: ConsolePage = { ...page, place: ['cinema'], ownerOnly: true };
export const adminMoviesPage: ConsolePage = { ...page, place: 'admin' };
