import { MEGABYTE } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { fromLagos, inLagos } from '@faaji/contract/time';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { parseDate } from '../src/features/movies/console/import/dates.ts';
import { understand } from '../src/features/movies/console/import/rows.ts';
import { readSchedule } from '../src/features/movies/console/import/sheet.ts';
import { parseTime } from '../src/features/movies/console/import/times.ts';
import { Refusal } from '../src/platform/errors.ts';

const NOW = fromLagos('2027-01-07', '12:00');
const TITLE = 'Love, Bísí’s Way';
const CATALOGUE = {
  movies: [{ id: 'f', title: TITLE, runtimeMinutes: 90 }],
  screens: [{ id: 's', name: 'Screen 1' }],
};
const SHOW = { title: TITLE, startsAt: fromLagos('2027-01-16', '19:30'), priceKobo: 450_000 };
const [HEADER, MOVIE] = ['Film,Date,Time,Price\n', 'love bisis way'];

/** Each row's showtime, or its cause. */
const read = async (file) =>
  understand(await readSchedule(Buffer.from(file)), CATALOGUE, NOW).map((row) => row.showtime ?? row.cause);

const moment = fc.integer({ min: 0, max: 170 * 24 * 60 }).map((minutes) => inLagos(NOW).plus({ minutes }));
const dateStyle = fc.constantFrom(
  'dd/MM/yyyy',
  'd/M/yy',
  'd.M.yyyy',
  'dd-LLL-yy',
  'ccc d LLL',
  'cccc, d LLLL yyyy',
  'LLL d, yyyy',
  'yyyy-MM-dd',
  'yyyyMMdd',
  'd/M',
);
const timeStyle = fc.constantFrom('h:mma', 'h.mm a', 'hh:mm:ss a', 'HH:mm', 'HH.mm', 'HH:mm:ss', 'HHmm');

describe('properties', () => {
  test('any date, in any usual style, reads as itself', () => {
    fc.assert(
      fc.property(moment, dateStyle, (when, style) => {
        expect(parseDate(when.toFormat(style), NOW)).toEqual({ value: when.toISODate() });
      }),
    );
  });

  test('any time, in any usual style, reads as itself', () => {
    fc.assert(
      fc.property(moment, timeStyle, (when, style) => {
        expect(parseTime(when.toFormat(style))).toEqual({ value: when.toFormat('HH:mm') });
      }),
    );
  });

  test('separators, column order, case, titles and empty rows change no row', async () => {
    const layout = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
      quoted: fc.boolean(),
      bom: fc.boolean(),
    });
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const row = fc.record({
      when: moment,
      date: dateStyle,
      time: timeStyle,
      priceKobo: fc.integer({ min: 10_000, max: 50_000_000 }),
    });
    await fc.assert(
      fc.asyncProperty(
        layout,
        order,
        row,
        fc.boolean(),
        async (options, columns, { when, date, time, priceKobo }, shout) => {
          const table = [
            ['Movie title', 'Hall', 'Show date', 'Start time', 'Format', 'Price (₦)'],
            [],
            [TITLE, 'Screen 1', when.toFormat(date), when.toFormat(time), 'imax', formatNaira(priceKobo)],
          ].map((cells) => columns.map((column) => cells[column]));
          const text = stringify([['Rex; Dugbe, week 3'], [], ...table], options);
          expect(await read(shout ? text.toUpperCase() : text)).toMatchObject([
            { title: TITLE, startsAt: when.toJSDate(), format: 'IMAX', priceKobo },
          ]);
        },
      ),
    );
  });

  test('any text is read or refused, and never crashes the reader', async () => {
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d/:. TZ"-]{0,20}$/));
    await fc.assert(
      fc.asyncProperty(fc.array(cell), async (cells) => {
        const result = await read(`${HEADER}${MOVIE},${cells.join()}`).catch((error) => error);
        expect(Array.isArray(result) || result instanceof Refusal).toBe(true);
      }),
    );
  });
});

describe('text', () => {
  test.for([
    `${HEADER}${MOVIE},Saturday 16th of January,7.30 p.m.,N4500`,
    `${HEADER}${MOVIE},46403,19h30,4500.00,a note`,
    `${HEADER}${MOVIE},2027-01-16 00:00:00,19:30,4500\n${HEADER}`,
    `${HEADER}${MOVIE},16 Jan,19:30,4.5000E+03`,
    `Film;Date;Time;Price\n${MOVIE};16.01.2027;19:30;4.500,00`,
    `Film,When,Price\n${MOVIE},16 Jan 7:30pm,4500`,
    `Film,Date,Price\n${MOVIE},2027-01-16T18:30:00Z,4500`,
    `sep=;\nDay;Date;Films;Showtimes;Price in naira\nSat;16/1;${MOVIE};7:30pm;₦4,500`,
    `${HEADER}${MOVIE},1/16/2027,7:30 PM,"?4,500"`,
    `${HEADER}${MOVIE},16 Jan,7:30pm - 9pm,4.5k`,
    `${HEADER},,,₦\n${MOVIE},16 Jan,19:30–21:00,4.500\nTotal,,,4500\nPrices may change`,
    `Movie;Hall;Date;Time;Price\n${MOVIE};1.0;16 Jan;19:30;4500,0`,
  ])('%j is understood', async (file) => {
    expect(await read(file)).toMatchObject([SHOW]);
  });

  const starts = (rows) =>
    rows.map((row) => (row.startsAt ? inLagos(row.startsAt).toFormat('d LLL HH:mm') : row));

  test('a sheet that only ever puts the month first is read that way throughout, and says so', async () => {
    const file = `${HEADER}${MOVIE},2/3/2027,19:30,4500\n${MOVIE},2/13/2027,19:30,4500\n${MOVIE},4 Feb,19:30,4500`;
    const [first] = understand(await readSchedule(Buffer.from(file)), CATALOGUE, NOW);
    expect(first?.cause).toBe('Read month first, like row 3.');
    expect(starts(await read(file))).toEqual(['3 Feb 19:30', '13 Feb 19:30', '4 Feb 19:30']);
  });

  test.for(['13:10, 16:00', '1.10pm, 4pm', '13:10 / 16:00', '1:10 pm and 4 pm', '13.10 4pm'])(
    '%j is two times, and not a date and a time',
    async (times) => {
      expect(starts(await read(`${HEADER}${MOVIE},16 Jan,"${times}",4500`))).toEqual([
        '16 Jan 13:10',
        '16 Jan 16:00',
      ]);
    },
  );

  test('merged cells, day headings and lists of times each spell out their showtimes', async () => {
    const rows = await read(
      HEADER +
        [
          `${MOVIE} (3D),16 Jan,"11am, 1pm & 4pm",4500`,
          ',,7pm 9pm,',
          ',Sun 17 Jan,,',
          `${MOVIE},,1pm,3000`,
          'Monday,,,',
          `${MOVIE},,4pm,3000`,
        ].join('\n'),
    );
    expect(starts(rows)).toEqual([
      ...['11', '13', '16', '19', '21'].map((hour) => `16 Jan ${hour}:00`),
      '17 Jan 13:00',
      'It has no date.',
    ]);
    expect(rows.slice(4, 6)).toMatchObject([
      { format: '3D', priceKobo: 450_000 },
      { format: '2D', priceKobo: 300_000 },
    ]);
  });

  test.for([
    ['Fri 16 Jan,19:30,4500', 'That date is a Saturday'],
    ['31/02/2027,19:30,4500', 'Write the day, then the month'],
    [
      `02/03/2027,19:30,4500\n${MOVIE},02/13/2027,19:30,4500\n${MOVIE},14/02/2027,19:30,4500`,
      'Row 3 has its month first',
    ],
    ['16 Jan,7:30,4500', 'Add am or pm'],
    ['16 Jan,9pm 12:15am,4500', 'one day’s times in order'],
    ['16 Jan,10:00 - 11:45pm,4500', 'Write a time such as'],
    ['16 Jan,"1, 4, 7pm",4500', 'Write a time such as'],
    [',,4500', 'It has no date'],
    ['16 Jan,19:30,"4,50"', 'Enter an amount from'],
    ['16 Jan,19:30,$900', 'Use digits only'],
    ['16 Jan,,4500', 'It has no time'],
    ['16 Jan,19:30,₦4,500', 'more cells than the header'],
    ['16 Jan,19:30,150,000', 'more cells than the header'],
    ['16 Jan,19:30,150.000', 'Kobo takes two digits'],
  ])('%j is not guessed at', async ([cells, cause]) => {
    expect((await read(`${HEADER}${MOVIE},${cells}`))[0]).toContain(cause);
  });

  test('a file that cannot be read says why, and how to mend it', async () => {
    await expect(read(Buffer.from(`${HEADER}Café`, 'latin1'))).rejects.toThrow(/not UTF-8.*Save As/);
    await expect(read(Buffer.from(`\ufeff${HEADER}`, 'utf16le'))).rejects.toThrow('not UTF-8');
    await expect(read('')).rejects.toThrow('header row');
    await expect(read(HEADER)).rejects.toThrow('no showtimes');
    await expect(read('Film,Date,Time\nx')).rejects.toThrow('no price column');
    await expect(read('Film,Date,Price (adult),Price (child)')).rejects.toThrow('two price columns');
    await expect(read(`${HEADER}"x`)).rejects.toThrow('quotation mark');
  });
});

describe('workbooks', () => {
  const workbook = (...cells) =>
    writeWorkbook([['Week 3'], [], HEADER.trim().split(','), [TITLE, ...cells]]).toBuffer();
  const dated = (value, format) => ({ value, format, type: Number });

  async function withLastRow(xml) {
    const parts = unzipSync(await workbook('16 Jan', '19:30', 4500));
    const edited = Object.entries(parts).map(([name, part]) => [
      name,
      strToU8(strFromU8(part).replace('</sheetData>', `<row r="1048576">${xml}</row></sheetData>`)),
    ]);
    return zipSync(Object.fromEntries(edited));
  }

  test.for([
    [dated(46_403, 'mm/dd/yyyy'), dated(0.8125, 'h:mm AM/PM'), dated(4500, '#,##0.00')],
    [dated(46_403, 'd-mmm-yy'), dated(0.812_499_999_9, 'hh:mm'), 4500.000_000_1],
    [dated(46_403.8125, 'dd/mm/yyyy hh:mm'), null, '₦4,500'],
    [46_403, 0.8125, 4500],
    ['16 Jan', 19.3, 4500],
  ])('real date, time and number cells are understood (%#)', async (cells) => {
    expect(await read(await workbook(...cells))).toMatchObject([SHOW]);
  });

  test('the schedule is found behind a sheet of notes', async () => {
    const data = [HEADER.trim().split(','), [TITLE, '16 Jan', '19:30', 4500]];
    const sheets = [
      { sheet: 'Notes', data: [['Send by Thursday']] },
      { sheet: 'Week 3', data },
    ];
    expect(await read(await writeWorkbook(sheets).toBuffer())).toMatchObject([SHOW]);
  });

  test('formatting in the last cell is ignored, and a value there is refused', async () => {
    expect(await read(await withLastRow('<c r="XFD1048576" s="0"/>'))).toMatchObject([SHOW]);
    await expect(read(await withLastRow('<c r="XFD1048576"><v>1</v></c>'))).rejects.toThrow('far outside');
  });

  test('one that unpacks to too much, or is damaged, is refused', async () => {
    const swollen = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(20 * MEGABYTE) });
    await expect(read(swollen)).rejects.toMatchObject({ code: 'too_large' });
    await expect(read((await workbook()).subarray(0, 900))).rejects.toMatchObject({ code: 'wrong_file' });
    await expect(read(zipSync({ 'notes.txt': strToU8('x') }))).rejects.toMatchObject({ code: 'wrong_file' });
  });
});
