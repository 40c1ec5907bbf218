import { expect, test } from 'vitest';
import { inFours, parseTicketCode } from '../src/short-codes.ts';

test.each(['K70M41XD9F1A', 'k70m 41xd 9f1a', ' K7OM-4IXD–9FlA '])('%j is one ticket code', (typed) => {
  expect(parseTicketCode(typed)).toEqual({ value: 'K70M41XD9F1A' });
});

test.each([
  ['K70M 41XD', 'A ticket code has 12 letters and digits.'],
  ['K70M 41XD 9F1U', 'No ticket code has “U” in it.'],
])('%j is refused with the cause', (typed, error) => {
  expect(parseTicketCode(typed)).toEqual({ error });
});

test('a code is shown in fours', () => {
  expect(inFours('K70M41XD9F1A')).toBe('K70M 41XD 9F1A');
});
