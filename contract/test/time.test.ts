import { afterEach, expect, test, vi } from 'vitest';
import { formatCountdown, formatDateTime, formatDay, lagosDate, startOfLagosDay } from '../src/time.ts';

const LATE_SHOW = '2027-01-15T23:30:00Z';

afterEach(() => void vi.unstubAllEnvs().unstubAllGlobals());

test('Lagos time shows on an engine with no Intl', () => {
  vi.stubGlobal('Intl', undefined);
  expect(formatDateTime(LATE_SHOW)).toBe('Sat 16 Jan, 12:30 am');
});

test.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a 00:30 show is listed under its Lagos date on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(lagosDate(LATE_SHOW)).toBe('2027-01-16');
    expect(formatDateTime(LATE_SHOW)).toBe('Sat 16 Jan, 12:30 am');
  },
);

test('the day turns at midnight in Lagos, in summer too', () => {
  expect(startOfLagosDay('2027-07-01T22:59:00Z')).toEqual(new Date('2027-06-30T23:00:00Z'));
  expect(startOfLagosDay('2027-07-01T23:01:00Z')).toEqual(new Date('2027-07-01T23:00:00Z'));
});

test.each([
  ['2027-01-15T22:59:00Z', 'Tomorrow'],
  ['2027-01-15T23:00:00Z', 'Today'],
  ['2027-01-16T23:00:00Z', 'Yesterday'],
  ['2027-01-20T12:00:00Z', 'Sat 16 Jan'],
  ['2026-12-20T12:00:00Z', 'Sat 16 Jan 2027'],
])('seen at %s, its day is "%s"', (now, day) => expect(formatDay(LATE_SHOW, now)).toBe(day));

test('a countdown reaches 00:00 only when the time is up', () => {
  expect([600_000, 599_001, 1, -5000].map(formatCountdown)).toEqual(['10:00', '10:00', '00:01', '00:00']);
});
