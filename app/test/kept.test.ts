import { DAY_MS } from '@faaji/contract/time';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { stillWorthShowing, worthKeeping } from '../src/core/offline/kept';

/** What is saved of these answers, which arrived in this order. */
function savedOf(answers) {
  const client = new QueryClient();
  answers.forEach(([key, data], index) => client.setQueryData(key, data, { updatedAt: index + 1 }));
  return worthKeeping(dehydrate(client).queries).map(({ state }) => state.data);
}

test('of 100 receipts, the latest 30 are saved', () => {
  const saved = savedOf(Array.from({ length: 100 }, (_, id) => [['GET /payments/:id', id], id]));
  expect(saved).toEqual(Array.from({ length: 30 }, (_, index) => 99 - index));
});

test('a list that was scrolled far saves its first page', () => {
  const scrolled = { pages: ['newest', 'older', 'oldest'], pageParams: ['', 'a', 'b'] };
  expect(savedOf([[['GET /activity'], scrolled]])).toEqual([{ pages: ['newest'], pageParams: [''] }]);
});

test('answers about other people are never saved', () => {
  const routes = ['GET /recipients', 'GET /stores/:storeId/sales', 'GET /wallet'];
  expect(savedOf(routes.map((route) => [[route], route]))).toEqual(['GET /wallet']);
});

test('after a month away, tickets are restored and the list of movies is not', () => {
  const client = new QueryClient();
  for (const route of ['GET /tickets', 'GET /movies']) client.setQueryData([route], route, { updatedAt: 1 });
  const restoredAfter = (ms) =>
    stillWorthShowing(dehydrate(client).queries, ms).map(({ state }) => state.data);
  expect(restoredAfter(DAY_MS)).toEqual(['GET /tickets', 'GET /movies']);
  expect(restoredAfter(30 * DAY_MS)).toEqual(['GET /tickets']);
});
