export interface Random {
  /** A number from 0 up to, but not including, 1. */
  nextFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: one `seed` always gives the same sample data. */
export function createRandom(seed: number): Random {
  let state = seed;
  const nextFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {
    nextFraction,
    pickItem: items => items[Math.floor(nextFraction() * items.length)],
  };
}
