import type { Film } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import FilmIcon from 'lucide-react-native/icons/film';
import { useState } from 'react';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../../core/console/open-row';
import type { ConsolePage } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { Table, type TableColumn } from '../../../../core/console/table';
import { Badge } from '../../../../ui/badge';
import { Callout } from '../../../../ui/callout';
import { SearchField } from '../../../../ui/fields';
import { Empty } from '../../../../ui/states';
import { Text } from '../../../../ui/text';
import { FilmForm } from './film-form';
import { FilmLine } from './film-line';
import { useFilms } from './use-films';

function statusOf({ withdrawn, editable }: Film) {
  if (withdrawn) return <Badge label="Withdrawn" tone="muted" />;
  return editable ? <Badge label="Listed" tone="good" /> : <Badge label="Shared" />;
}

const COLUMNS: TableColumn<Film>[] = [
  { title: 'Film', share: 3, cell: (film) => <FilmLine film={film} /> },
  { title: 'Trailer', cell: (film) => (film.trailerUrl ? 'Yes' : 'None') },
  { title: 'Status', cell: statusOf },
];

function Films() {
  const [typed, setTyped] = useState('');
  const films = useFilms(typed);
  const { openId, row: film, isNew, onOpen, close } = useOpenRow(films.data);

  const panel =
    film && !film.editable ? (
      <Panel title="Shared film" onClose={close}>
        <FilmLine film={film} />
        <Text variant="small">{film.plot}</Text>
        <Callout>
          You can schedule it under Showtimes. Other cinemas share it, so ask an admin for changes.
        </Callout>
      </Panel>
    ) : (
      <FilmForm key={openId} film={film} onClose={close} />
    );
  return (
    <ConsoleScreen
      title="Films"
      subtitle="One list for every cinema. Search before you add."
      actions={<AddButton label="New film" />}
      panel={(film || isNew) && panel}
    >
      <SearchField
        label="Search films"
        maxLength={LIMITS.filmTitleLength}
        value={typed}
        onChangeText={setTyped}
      />
      <Table
        query={films}
        columns={COLUMNS}
        openId={openId}
        onOpen={onOpen}
        empty={
          <Empty
            icon={FilmIcon}
            title={typed ? 'No film has that title' : 'No films yet'}
            detail="Add it with New film. It goes on sale once it has a showtime."
          />
        }
      />
    </ConsoleScreen>
  );
}

const page = { slug: 'films', label: 'Films', icon: FilmIcon, Page: Films };
export const filmsPage: ConsolePage = { ...page, place: ['cinema'], ownerOnly: true };
export const adminFilmsPage: ConsolePage = { ...page, place: 'admin' };
