import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { ACTIONS } from './actions/index.ts';
import { seededDice } from './dice.ts';
import { isRefusal } from './network.ts';

const AT_ONCE = 12;
const OPERATIONS_PER_JUMP = 50;

const JUMPS = [
  { weight: 70, leastMs: 5 * SECOND_MS, mostMs: 2 * MINUTE_MS },
  { weight: 22, leastMs: 5 * MINUTE_MS, mostMs: 45 * MINUTE_MS },
  { weight: 7, leastMs: HOUR_MS, mostMs: DAY_MS },
  { weight: 1, leastMs: DAY_MS, mostMs: 9 * DAY_MS },
];

/** Many people acting at once while the clock jumps. `tally` counts how each action has ended. */
export function openCrowd(world, fleet, seed) {
  const actors = Array.from({ length: AT_ONCE }, (_, index) => seededDice(`${seed} actor ${index}`));
  const clockDice = seededDice(`${seed} clock`);
  const tally = Object.fromEntries(ACTIONS.map(({ name }) => [name, { succeeded: 0 }]));
  let operations = 0;

  function count({ name }, outcome) {
    tally[name][outcome] = (tally[name][outcome] ?? 0) + 1;
    if (++operations % OPERATIONS_PER_JUMP > 0) return;
    const { leastMs, mostMs } = clockDice.weighted(JUMPS);
    fleet.jump(clockDice.between(leastMs, mostMs));
  }

  async function perform(action, dice, subject?) {
    try {
      const result = await action.run(world, dice, subject);
      if (result !== null) count(action, result === false ? 'did not succeed' : 'succeeded');
    } catch (error) {
      if (isRefusal(error)) count(action, error.code);
      else world.note('complaint', null, `Could not ${action.name}: ${error.stack}`);
    }
  }

  /** Half the time, someone else goes for the same ticket, order or payment in the same instant. */
  async function takeTurn(dice, action) {
    if (!action.on) return perform(action, dice);
    const type = dice.pick(action.on);
    const subject = dice.pick(world.recent[type]);
    if (!subject) return;
    const rivals = dice.chance(0.5) ? [dice.weighted(ACTIONS.filter(({ on }) => on?.includes(type)))] : [];
    const together = [action, ...rivals];
    await Promise.all(together.map((each) => perform(each, dice, subject)));
    if (together.some(({ ends }) => ends)) world.forget(type, subject);
  }

  const unproven = () => ACTIONS.filter(({ name }) => tally[name].succeeded === 0);

  /** An action that has yet to succeed gets more than its share of turns. */
  const choose = (dice) => (dice.chance(0.2) && dice.pick(unproven())) || dice.weighted(ACTIONS);

  return {
    tally,
    unproven: () => unproven().map(({ name }) => name),
    operations: () => operations,
    actUntil: (isDone) =>
      Promise.all(
        actors.map(async (dice) => {
          while (!isDone()) await takeTurn(dice, choose(dice));
        }),
      ),
  };
}
