import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectNetwork } from '../src/networks.ts';
import { FREQUENCIES, nextAfter } from '../src/schedules.ts';
import { addMs, fromLagos, lagosDate } from '../src/time.ts';

test.each([
  ['0803', 'MTN'],
  ['803-1', 'MTN'],
  ['+234 (0)802 123 4567', 'Airtel'],
  ['00234805', 'Glo'],
  ['2349091234567', '9mobile'],
  ['0702 5', 'MTN'],
  ['0702', undefined],
  ['0702 712 3456', undefined],
  ['0721 234 5678', undefined],
  ['+81 3 1234 5678', undefined],
  ['', undefined],
])('"%s" is on %s', (typed, network) => {
  expect(detectNetwork(typed)).toBe(network);
});

test('a monthly schedule keeps its Lagos day where the month has it', () => {
  const startsAt = fromLagos('2027-12-31', '00:30');
  let at = startsAt;
  const days = Array.from({ length: 4 }, () =>
    lagosDate((at = nextAfter({ frequency: 'monthly', startsAt }, at))),
  );
  expect(days).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
});

test('a schedule’s next time is always ahead, and none is stepped over', () => {
  const moment = fc.date({ min: new Date('2027-01-01'), max: new Date('2031-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...FREQUENCIES), moment, moment, (frequency, startsAt, now) => {
      const after = (at) => Number(nextAfter({ frequency, startsAt }, at));
      const next = after(now);
      expect(next).toBeGreaterThan(Number(now));
      expect(after(addMs(next, -1))).toBe(next);
      expect(after(next)).toBeGreaterThan(next);
    }),
    { numRuns: 1000 },
  );
});
