import { expect, test } from 'vitest';
import { trackSightings } from '../src/core/scanner/sightings';

const framesMs = (seconds) => Array.from({ length: 30 * seconds }, (_, frame) => (frame * 1000) / 30);

test('a code reported 30 times a second is new once, however long it is held up', () => {
  const sightings = trackSightings();
  expect(framesMs(60).filter((nowMs) => sightings.isNew('A', nowMs))).toEqual([0]);
});

test('two codes in view together are each new once', () => {
  const sightings = trackSightings();
  const fresh = framesMs(10).flatMap((nowMs) => ['A', 'B'].filter((code) => sightings.isNew(code, nowMs)));
  expect(fresh).toEqual(['A', 'B']);
});

test('a code is new again after it has been away, but not after a blur', () => {
  const sightings = trackSightings();
  expect([0, 2000, 8000].map((nowMs) => sightings.isNew('A', nowMs))).toEqual([true, false, true]);
});

test('after a pause, the code that stayed is old and the one that arrived is new', () => {
  const sightings = trackSightings();
  sightings.isNew('A', 0);
  const whilePaused = framesMs(10).flatMap((nowMs) =>
    ['A', 'B'].filter((code) => sightings.isNew(code, nowMs, true)),
  );
  expect(whilePaused).toEqual([]);
  expect(['A', 'B'].filter((code) => sightings.isNew(code, 10_000))).toEqual(['B']);
});
