import { expect, test } from 'vitest';
import { ALL_DAY, everyDay, openingAt } from '../src/hours.ts';
import { fromLagos } from '../src/time.ts';

const NIGHT = { opens: '18:00', closes: '02:00' };
const HOURS = {
  nightly: everyDay(NIGHT),
  'on Sunday nights': [null, null, null, null, null, null, NIGHT],
  'by day': everyDay({ opens: '08:00', closes: '20:00' }),
  'all weekend': [null, null, null, null, null, ALL_DAY, ALL_DAY],
  always: everyDay(ALL_DAY),
  never: everyDay(null),
};
const DATES = { Saturday: '2027-01-16', Sunday: '2027-01-17', Monday: '2027-01-18' };

test.each([
  ['nightly', 'Monday', '01:00', true, 'Open until 2:00 am'],
  ['nightly', 'Monday', '02:00', false, 'Opens at 6:00 pm'],
  ['nightly', 'Monday', '18:00', true, 'Open until 2:00 am'],
  ['on Sunday nights', 'Monday', '01:59', true, 'Open until 2:00 am'],
  ['on Sunday nights', 'Sunday', '01:00', false, 'Opens at 6:00 pm'],
  ['on Sunday nights', 'Monday', '19:00', false, 'Opens Sunday at 6:00 pm'],
  ['by day', 'Monday', '20:00', false, 'Opens tomorrow at 8:00 am'],
  ['all weekend', 'Saturday', '23:30', true, 'Open 24 hours'],
  ['all weekend', 'Sunday', '09:00', true, 'Open until 12:00 am'],
  ['always', 'Monday', '00:00', true, 'Open 24 hours'],
  ['never', 'Monday', '12:00', false, 'Closed until further notice'],
])('a store open %s, on %s at %s', (hours, day, time, open, words) => {
  expect(openingAt(HOURS[hours], fromLagos(DATES[day], time))).toEqual({ open, words });
});
