import { expect, test } from 'vitest';
import { describeEntry, onlyNumber, search, toEntries } from '../src/core/contacts/entries.ts';

const contact = (fullName, ...numbers) => ({
  id: String(fullName),
  fullName,
  phones: numbers.map((number) => ({ number })),
});
const entry = (fullName, ...numbers) => toEntries([contact(fullName, ...numbers)])[0];

test('one number saved in three spellings needs no choice', () => {
  const ada = entry('Ada', '0803 123 4567', '\u202a+234 803-123-4567\u202c', '2348031234567');
  expect(onlyNumber(ada)).toBe('+2348031234567');
  expect(describeEntry(ada)).toBe('0803 123 4567');
});

test('three numbers are a choice, in which a foreign one has its reason', () => {
  const tunde = entry('Tunde', '08031234567', '+44 7700 900123', '0905 000 1111');
  expect(onlyNumber(tunde)).toBeUndefined();
  expect(describeEntry(tunde)).toBe('3 numbers');
  expect(tunde).toMatchObject({
    usable: true,
    numbers: [
      { value: '+2348031234567' },
      { error: 'Only Nigerian numbers (+234) work here.' },
      { value: '+2349050001111' },
    ],
  });
});

test.each([
  [[], 'No phone number'],
  [[' ', undefined], 'No phone number'],
  [['+44 7700 900123'], '+44 7700 900123 · Only Nigerian numbers (+234) work here.'],
])('a contact with the numbers %j cannot be chosen, and says why', (numbers, reason) => {
  const kemi = entry('Kemi', ...numbers);
  expect(kemi.usable).toBe(false);
  expect(onlyNumber(kemi)).toBeUndefined();
  expect(describeEntry(kemi)).toBe(reason);
});

test('a contact without a name goes by its number', () => {
  expect(entry(null, '8031234567').name).toBe('0803 123 4567');
});

test.each([
  ['', ['ada Obi', 'Ọlábísí Adé', 'Zainab']],
  ['OLAB', ['Ọlábísí Adé']],
  [' ade ọla ', ['Ọlábísí Adé']],
  ['0803 123', ['Zainab']],
  ['+234 905-000', ['Ọlábísí Adé']],
  ['.*', []],
])('searching for %j finds %j', (typed, names) => {
  const entries = toEntries([
    contact('Zainab', '+2348031234567'),
    contact('Ọlábísí Adé', '09050001111'),
    contact('ada Obi'),
  ]);
  expect(search(entries, typed).map(({ name }) => name)).toEqual(names);
});
