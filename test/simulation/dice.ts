import { createHash } from 'node:crypto';

/** Choices that follow from a seed. Each actor has its own, so that timing does not reshuffle them. */
export function dice(seed) {
  let throws = 0;
  const fraction = () =>
    createHash('md5').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const upTo = (most) => 1 + Math.floor(fraction() * most);
  return {
    upTo,
    chance: (share) => fraction() < share,
    pick: (items) => items[upTo(items.length) - 1],
  };
}
