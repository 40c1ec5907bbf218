import { LIMITS } from '@faaji/contract/limits';
import { use } from 'react';
import { usePages } from '../../../../api/client';
import { useSearch } from '../../../../core/console/filters';
import { OpenConsole } from '../../../../core/console/pages';
import type { FieldProps } from '../../../../ui/field';

/** A search box and the movies that match it, for the cinema or the admin whose console is open. */
export function useMovies(field: FieldProps) {
  const { store } = use(OpenConsole);
  const { search, box } = useSearch({ ...field, maxLength: LIMITS.movieTitleLength });
  const query = { search };
  const params = { storeId: store?.id ?? '' };
  const cinemas = usePages('GET /stores/:storeId/movies', { params, query }, { enabled: Boolean(store) });
  const admins = usePages('GET /admin/movies', { query }, { enabled: !store });
  return { movies: store ? cinemas : admins, search, box };
}
