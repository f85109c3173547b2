export interface Random {
  /** Returns an integer from `minimum` to `maximum`, both included. */
  pickInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns `true` with the given `probability`, from 0 to 1. */
  pickBoolean: (probability: number) => boolean;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same non-negative `seed` always yields the same sequence. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    pickInteger: (minimum, maximum) => minimum + Math.floor(pickFraction() * (maximum - minimum + 1)),
    pickItem: (items) => {
      const item = items[Math.floor(pickFraction() * items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    pickBoolean: (probability) => pickFraction() < probability,
  };
}
