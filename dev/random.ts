import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source, so that sample and benchmark data are the same on every run. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    pickDecimal: (min: number, max: number) => min + ((max - min) * pickInteger(0, 1e9)) / 1e9,
  };
}

export type Random = ReturnType<typeof createRandom>;
