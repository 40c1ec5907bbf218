import { createHash } from 'node:crypto';
import { naira } from '@faaji/contract/money';

/** Choices that follow from `seed` alone. */
export function seededDice(seed: string) {
  let rolls = 0;
  const roll = () => createHash('sha256').update(`${seed} ${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
  const pick = (choices) => choices[between(0, choices.length - 1)];
  return {
    between,
    pick,
    chance: (odds) => roll() < odds,
    /** Any number of kobo between two sums of naira. */
    kobo: (least, most) => between(naira(least), naira(most)),
    weighted: (choices) => pick(choices.flatMap((choice) => Array(choice.weight).fill(choice))),
  };
}
