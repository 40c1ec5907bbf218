import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { dropped } from './unreliable-gateway.ts';

/** A new connection's settings, and the fake gateway's own records. */
const NOT_A_STEP = /^set |"dev"\./;

const textOf = (statement) => statement.text ?? statement;

/** Puts what `wrapper` makes of a method in its place, and returns the way to undo that. */
function wrap(owner, name, wrapper) {
  const method = owner[name];
  owner[name] = wrapper(method);
  return () => (owner[name] = method);
}

/** Holds some commits back, which stretches a race of microseconds into one that a short run can hit. */
export function delayCommits(dice) {
  const delayed = (query) =>
    function (statement, ...values) {
      const run = () => query.call(this, statement, ...values);
      return textOf(statement) === 'commit' && dice.chance(0.2)
        ? sleep(dice.between(1, 60)).then(run)
        : run();
    };
  wrap(pg.Client.prototype, 'query', delayed);
}

function loseConnection(client, query) {
  const ended = new Promise((resolve) => client.once('end', resolve));
  return query.call(client, 'select pg_terminate_backend(pg_backend_pid())').finally(() => ended);
}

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

  const asStatement = (query) =>
    function (statement, ...values) {
      const run = () => query.call(this, statement, ...values);
      const text = textOf(statement);
      return NOT_A_STEP.test(text) ? run() : step(text, run, () => loseConnection(this, query));
    };
  const asCall =
    (name) =>
    (call) =>
    (...values) =>
      step(name, () => call(...values), dropped);

  const undoings = [
    wrap(pg.Client.prototype, 'query', asStatement),
    ...['charge', 'vend', 'status'].map((name) => wrap(gateway, name, asCall(name))),
  ];
  await work().finally(() => undoings.forEach((undo) => undo()));
  return failed;
}
