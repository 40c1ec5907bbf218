import type { Context } from '../../core/context.ts';
import type { Rows } from '../../core/identity/personal-data.ts';

async function* section(name: string, rows: Rows): AsyncGenerator<string> {
  yield `,\n  ${JSON.stringify(name)}: [`;
  let separator = '';
  for await (const row of 'execute' in rows ? await rows.execute() : rows) {
    yield `${separator}\n    ${JSON.stringify(row)}`;
    separator = ',';
  }
  yield '\n  ]';
}

/** One JSON document, a row to a line. Rows are fetched only as fast as the caller reads. */
export async function* exportData(ctx: Context, userId: string): AsyncGenerator<string> {
  yield `{\n  "exportedAt": ${JSON.stringify(ctx.clock.now())}`;
  for (const { personal } of ctx.modules) {
    for (const [name, rows] of Object.entries(personal?.records?.(ctx, userId) ?? {}))
      yield* section(name, rows);
  }
  yield '\n}\n';
}
