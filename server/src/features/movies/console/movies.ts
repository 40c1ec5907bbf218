import type { MovieDraft } from '@faaji/contract/api/cinema-shapes';
import { formatDateTime } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../../core/context.ts';
import { Refusal } from '../../../platform/errors.ts';
import { page, type PageQuery } from '../../../platform/pages.ts';
import { lockName } from '../../../platform/scope.ts';
import { mentions } from '../../../platform/search.ts';
import { comingShowtimes } from '../locks.ts';
import { onOverlap } from '../timetable.ts';
import { nameKey } from './names.ts';
import { requireCinema } from './screens.ts';

export const listedMovies = (ctx: Context) =>
  ctx.db.selectFrom('movies').select(['id', 'title', 'runtimeMinutes']).where('withdrawn', '=', false);

/** As one cinema sees them, or with no `storeId` as an admin does. */
export function listMovies(ctx: Context, query: PageQuery & { search?: string }, storeId?: string) {
  const editable = storeId ? sql<boolean>`editor_id is not distinct from ${storeId}` : sql<boolean>`true`;
  const movies = ctx.db
    .selectFrom('movies')
    .selectAll()
    .select(editable.as('editable'))
    .where((eb) => eb('withdrawn', '=', false).or(editable))
    .where(mentions(sql.ref('title'), query.search ?? ''));
  return page(movies, query, 'movies.title', 'asc');
}

/** Saves for a cinema, or with no `storeId` for an admin. Returns whether the movie is new. */
export async function saveMovie(
  tx: Transaction,
  { movieId: id, storeId }: { movieId: string; storeId?: string },
  draft: MovieDraft,
): Promise<boolean> {
  if (storeId) await requireCinema(tx, storeId);
  await lockName(tx, 'movie titles');
  const before = await tx.db
    .selectFrom('movies')
    .select(['editorId', 'title', 'withdrawn'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (before && storeId && before.editorId !== storeId)
    throw new Refusal('forbidden', 'This movie is shared with other cinemas. Ask an admin to change it.');
  const newlyListed = !before || before.withdrawn || before.title !== draft.title;
  if (newlyListed && !draft.withdrawn) await requireNewTitle(tx, id, draft.title);

  await tx.db
    .insertInto('movies')
    .values({ ...draft, id, editorId: storeId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(draft))
    .execute();
  await updateComingShows(tx, id, draft);
  return !before;
}

async function requireNewTitle(tx: Transaction, id: string, title: string): Promise<void> {
  const others = await listedMovies(tx).where('id', '!=', id).execute();
  const twin = others.find((movie) => nameKey(movie.title) === nameKey(title));
  if (!twin) return;
  const advice = 'If yours is another movie, add its year to the title.';
  throw new Refusal('conflict', `${twin.title} is already listed, and any cinema can schedule it. ${advice}`);
}

async function updateComingShows(
  tx: Transaction,
  movieId: string,
  { title, posterUrl, runtimeMinutes }: MovieDraft,
) {
  const endOf = (start: string) => sql<Date>`${sql.ref(start)} + make_interval(mins => ${runtimeMinutes})`;
  const coming = comingShowtimes(tx).where('showtimes.movieId', '=', movieId);
  const next = await coming
    .innerJoin('showtimes as next', 'next.screenId', 'showtimes.screenId')
    .innerJoin('shows', 'shows.id', 'next.id')
    .select(['title', 'venue', 'room', 'next.startsAt'])
    .where('next.cancelled', '=', false)
    .whereRef('next.startsAt', '>', 'showtimes.startsAt')
    .where('next.startsAt', '<', endOf('showtimes.startsAt'))
    .orderBy('next.startsAt')
    .limit(1)
    .executeTakeFirst();
  if (next) {
    const show = `${next.title} on ${formatDateTime(next.startsAt)} (${next.room}, ${next.venue})`;
    throw new Refusal('conflict', `At ${runtimeMinutes} minutes it would run into ${show}.`);
  }
  await tx.db
    .updateTable('shows')
    .set({ title, imageUrl: posterUrl, endsAt: endOf('startsAt') })
    .where('id', 'in', coming.select('id'))
    .execute()
    .catch(onOverlap);
}
