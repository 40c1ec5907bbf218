import { use } from 'react';
import { usePages } from '../../../../api/client';
import { OpenConsole } from '../../../../core/console/pages';
import { useSettled } from '../../../../ui/settled';

/** The films that match what is being typed, for the cinema or the admin whose console is open. */
export function useFilms(typed: string) {
  const { store } = use(OpenConsole);
  const query = { search: useSettled(typed.trim()) };
  const params = { storeId: store?.id ?? '' };
  const cinemas = usePages('GET /stores/:storeId/movies', { params, query }, { enabled: Boolean(store) });
  const admins = usePages('GET /admin/movies', { query }, { enabled: !store });
  return store ? cinemas : admins;
}
