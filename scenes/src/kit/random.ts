import { createHash } from 'node:crypto';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 10_000;

export interface Random {
  getBetween: (min: number, max: number) => number;
  /** Returns a value from `-amplitude` to `amplitude`. */
  getJitter: (amplitude: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export interface Seeded {
  /** Equal arguments give equal output; another `seed` gives another variation. */
  seed?: number | string;
}

/** Returns a stream that depends only on `seedParts`, so that editing one element leaves all others unchanged. */
export function createRandom(...seedParts: unknown[]): Random {
  const generator = xoroshiro128plus(createHash('sha1').update(JSON.stringify(seedParts)).digest().readInt32LE());
  // The first outputs of xoroshiro128+ are correlated with the seed.
  generator.unsafeJump?.();
  const getBetween = (min: number, max: number): number =>
    min + (unsafeUniformIntDistribution(0, RESOLUTION - 1, generator) / RESOLUTION) * (max - min);
  return {
    getBetween,
    getJitter: (amplitude) => getBetween(-amplitude, amplitude),
    pickItem: (items) => items[Math.floor(getBetween(0, items.length))],
  };
}
