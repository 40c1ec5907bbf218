import type { Film } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import FilmIcon from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import type { ConsolePage } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { Table, type TableColumn } from '../../../../core/console/table';
import { Badge } from '../../../../ui/badge';
import { Button } from '../../../../ui/button';
import { Callout } from '../../../../ui/callout';
import { SearchField } from '../../../../ui/fields';
import { Empty } from '../../../../ui/states';
import { Text } from '../../../../ui/text';
import { FilmForm } from './film-form';
import { FilmLine } from './film-line';
import { useFilms } from './use-films';

const page = { slug: 'films', label: 'Films', icon: FilmIcon, Page: Films };
export const filmsPage: ConsolePage = { ...page, place: ['cinema'], ownerOnly: true };
export const adminFilmsPage: ConsolePage = { ...page, place: 'admin' };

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
  const [open, setOpen] = useState<{ film?: Film }>();
  const close = () => setOpen(undefined);
  const { film } = open ?? {};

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
      <FilmForm key={film?.id} film={film} onClose={close} />
    );
  return (
    <ConsoleScreen
      title="Films"
      subtitle="One list for every cinema. Search before you add."
      actions={
        <Button
          compact
          variant={open ? 'plain' : 'main'}
          icon={Plus}
          label="New film"
          onPress={() => setOpen({})}
        />
      }
      panel={open && panel}
    >
      <SearchField
        label="Search films"
        maxLength={LIMITS.filmTitleLength}
        value={typed}
        onChangeText={setTyped}
      />
      <Table
        query={useFilms(typed)}
        columns={COLUMNS}
        openId={film?.id}
        onOpen={(chosen) => setOpen({ film: chosen })}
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
