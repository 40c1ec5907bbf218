import type { Film } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import { useState } from 'react';
import { usePages } from '../../../../api/client';
import { useWorkplace } from '../../../../core/console/pages';
import { Button } from '../../../../ui/button';
import { Callout } from '../../../../ui/callout';
import { Choice } from '../../../../ui/choice';
import { SearchField } from '../../../../ui/fields';
import { Column, Row } from '../../../../ui/layout';
import { Loaded } from '../../../../ui/states';
import { Touchable } from '../../../../ui/touchable';
import { FilmLine } from '../films/film-line';
import { useFilms } from '../films/use-films';

const FILMS_OFFERED = 3;

interface Props {
  error?: string;
  onChange: (id: string) => void;
}

export function FilmPicker({ error, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Film>();
  const films = useFilms(typed);
  function choose(film?: Film) {
    setChosen(film);
    onChange(film?.id ?? '');
  }

  if (chosen) {
    return (
      <Row>
        <Column grow>
          <FilmLine film={chosen} />
        </Column>
        <Button compact variant="link" label="Change film" onPress={() => choose()} />
      </Row>
    );
  }
  function offer(matches: Film[]) {
    const offered = matches.filter(({ withdrawn }) => !withdrawn).slice(0, FILMS_OFFERED);
    if (offered.length === 0) return <Callout>No such film is listed. Add it under Films.</Callout>;
    return offered.map((film) => (
      <Touchable key={film.id} onPress={() => choose(film)}>
        <FilmLine film={film} />
      </Touchable>
    ));
  }
  return (
    <Column gap={8}>
      <SearchField
        label="Search for the film"
        maxLength={LIMITS.filmTitleLength}
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      <Loaded query={films} skeleton={[48]}>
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
