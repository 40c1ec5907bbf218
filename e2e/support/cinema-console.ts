import { inLagos } from '@faaji/contract/time';
import { expect } from '@playwright/test';
import { button, tap, text } from './screen.ts';

// These steps start on any page of a cinema's console, in a window wide enough for its sidebar.

async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(file);
}

/** `poster` and `trailer` are paths of files to upload. */
export async function addMovie(page, { title, runtime = '2h', poster = '', trailer = '' }) {
  await tap(page, 'Movies');
  await tap(page, 'Add movie');
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Genre').fill('Drama');
  await page.getByLabel('Running time').fill(runtime);
  await tap(page, 'PG');
  for (const [name, file] of Object.entries({ poster, trailer })) {
    if (!file) continue;
    await chooseFile(page, `Upload ${name}`, file);
    await expect(button(page, `Replace ${name}`)).toBeVisible();
  }
  await tap(page, 'Save movie');
  await expect(button(page, 'Save movie')).toBeHidden();
}

/** Rows A to H of 12 seats, with a middle aisle and a wheelchair place at H1, and whatever `drawMore` adds. */
export async function drawScreen(page, name = 'Screen 1', drawMore?) {
  await tap(page, 'Screens');
  await tap(page, 'Add screen');
  await page.getByLabel('Name').fill(name);
  for (const step of ['Aisle', 'A6, seat', 'Wheelchair', 'H1, seat']) await tap(page, step);
  await drawMore?.();
  await tap(page, 'Save screen');
  await expect(button(page, 'Add screen')).toBeVisible();
}

/** Seven rows for a spreadsheet: 7:30 pm at ₦4,500, on each day after `now`. */
export const weekOf = ({ title, now, screen = 'Screen 1' }) => [
  ['Movie', 'Screen', 'Date', 'Time', 'Price'],
  ...[1, 2, 3, 4, 5, 6, 7].map((days) => [
    title,
    screen,
    inLagos(now).plus({ days }).toFormat('dd/MM/yyyy'),
    '7:30pm',
    '₦4,500',
  ]),
];

/** Uploads `weekOf(week)` as a CSV file and puts it on sale. It leaves the page on the week's first day. */
export async function importWeek(page, week) {
  const buffer = Buffer.from(
    weekOf(week)
      .map((cells) => cells.join(';'))
      .join('\r\n'),
  );
  await tap(page, 'Showtimes');
  await tap(page, 'Import schedule');
  await chooseFile(page, 'Choose a CSV or Excel file', { name: 'week.csv', mimeType: 'text/csv', buffer });
  await tap(page, 'Import 7 showtimes');
  await expect(text(page, '7 showtimes now on sale')).toBeVisible();
}
