import pg from 'pg';
import { vi } from 'vitest';

/**
 * Runs `work` and fails one of its steps, `before` or `after` that takes effect. A step is an SQL statement,
 * which fails by really losing its connection, or a gateway call. Returns the step, if `work` got that far.
 */
export async function failStep(gateway, { position, when }, work) {
  let taken = 0;
  let failed;
  async function step(name, act, fail) {
    if (taken++ !== position) return act();
    failed = name;
    if (when === 'after') await act().catch(() => undefined);
    return fail();
  }

  // oxlint-disable-next-line typescript/unbound-method -- it is applied to each client in turn
  const { query } = pg.Client.prototype;
  function loseConnection(client) {
    const ended = new Promise((resolve) => client.once('end', resolve));
    return query.call(client, 'select pg_terminate_backend(pg_backend_pid())').finally(() => ended);
  }
  const statements = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (text, ...values) {
    const run = () => query.call(this, text, ...values);
    // The fake gateway keeps its records in the `dev` schema.
    return text.includes('"dev".') ? run() : step(text, run, () => loseConnection(this));
  });

  const calls = ['charge', 'vend', 'status'].map((name) => {
    const call = gateway[name];
    const drop = () => Promise.reject(new Error('The connection to the provider dropped'));
    return vi.spyOn(gateway, name).mockImplementation((...values) => step(name, () => call(...values), drop));
  });

  await work().finally(() => [statements, ...calls].forEach((spy) => spy.mockRestore()));
  return failed;
}
