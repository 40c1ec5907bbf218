import fc from 'fast-check';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  false,
  0,
  '',
  'text',
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  { toString: 1 },
];

const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  5e-324,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 32,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
];

const DAYS = [
  '0000-01-01',
  '0001-01-01',
  '1969-12-31',
  '1970-01-01',
  '2000-01-01',
  '2027-02-29',
  '2038-01-20',
  '2099-12-31',
  '2999-12-31',
  '9999-12-31',
];
const TIMES = ['00:00:00Z', '23:59:59.999999999Z', '23:59:60Z', '00:00:00+23:59', '23:59:59-23:59'];

const TEXTS = [
  ['\0', '\ud800', '\uffff', '\ufeff', '\u200b', '\u202e', '\u0301', '\u2028', '\r\n', ' '],
  ['Ọlábísí', '👨‍👩‍👧', 'İ', 'ß', 'ﷺ', '１２３４', '١٢٣٤', '％', '＼'],
  ["'", '"', '\\', '%', '_', '#', '(', '{}', '$1', '..', '<b>', '=1+1', '\\u0000'],
  ['__proto__', 'constructor', 'null', 'NaN', '-', '0', '9'.repeat(20)],
].flat();

function oddTexts({ format, maxLength = 100 }, usual = '') {
  const day = fc.constantFrom(...DAYS);
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...TEXTS), weight: 4 },
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  const words = fc.oneof(
    piece,
    piece.map((odd) => `${usual}${odd}`),
    fc.tuple(piece, fc.nat(1)).map(([odd, over]) => ''.padEnd(maxLength + over, odd)),
  );
  const wellFormed = {
    uuid: fc.oneof(fc.uuid(), fc.constant('00000000-0000-0000-0000-000000000000')),
    date: day,
    'date-time': fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join('T')),
  }[format];
  return wellFormed ? fc.oneof(wellFormed, words) : words;
}

function ofOwnType(schema, usual) {
  const { type, minimum = 0, maximum = 0, maxItems = 0 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum, 'constructor');
  if (type === 'string') return oddTexts(schema, usual);
  if (type === 'boolean') return fc.boolean();
  if (type === 'object') return fc.jsonValue({ maxDepth: 2 });
  if (type === 'array')
    return fc.constantFrom(0, 2, maxItems, maxItems + 1).map((length) => Array(length).fill(usual?.[0]));
  return fc.oneof(fc.constantFrom(minimum - 1, minimum, maximum, maximum + 1), fc.constantFrom(...NUMBERS));
}

/** What a field was not made for: mostly the extremes of its own type, which get furthest into the server. */
export const oddValues = (schema, usual) =>
  fc.oneof({ arbitrary: ofOwnType(schema, usual), weight: 4 }, fc.constantFrom(...WRONG_TYPES));

/** A good file that is cut short or has bytes overwritten, or plain noise. */
export const oddFiles = (file) =>
  fc.oneof(
    fc.nat(file.length).map((length) => file.subarray(0, length)),
    fc
      .tuple(fc.nat(Math.min(file.length, 1000)), fc.uint8Array({ minLength: 1 }))
      .map(([at, noise]) => Buffer.concat([file.subarray(0, at), noise, file.subarray(at + noise.length)])),
    fc.uint8Array().map((noise) => Buffer.from(noise)),
  );
