import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** A seeded generator, so that the same arguments always give the same family. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);

  return {
    /** Both bounds are included. */
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    hasChance: (probability) => pickInteger(1, 1000) <= probability * 1000,
    /** As long as the app's UUIDs, so that stored sizes are realistic. */
    createId: () =>
      Array.from({ length: 4 }, () => pickInteger(2 ** 32, 2 ** 36 - 1).toString(16)).join(''),
  };
}
