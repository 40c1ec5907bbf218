import type { Readable } from 'node:stream';
import { naira } from '@faaji/contract/money';
import { inLagos } from '@faaji/contract/time';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../../core/context.ts';
import { type CsvColumn, csvFile } from '../../../../platform/csv.ts';
import { screensOf } from '../screens.ts';

export async function scheduleTemplate(
  ctx: Context,
  storeId: string,
  reply: FastifyReply,
): Promise<Readable> {
  const screens = await screensOf(ctx, storeId).where('withdrawn', '=', false).orderBy('name').execute();
  const columns: CsvColumn<{ name: string }>[] = [
    // No real movie, so that an example left in by mistake cannot go on sale.
    { header: 'Movie', text: () => 'Title of the movie' },
    { header: 'Screen', text: ({ name }) => name },
    // A month in words means the same to a spreadsheet set to any country.
    { header: 'Date', text: () => inLagos(ctx.clock.now()).plus({ days: 1 }).toFormat('d LLL yyyy') },
    { header: 'Time', text: () => '7:30 pm' },
    { header: 'Format', text: () => '2D' },
    { header: 'Price', kobo: () => naira(4500) },
  ];
  return csvFile(reply, 'schedule.csv', columns, screens.length > 0 ? screens : [{ name: 'Screen 1' }]);
}
