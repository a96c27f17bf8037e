export interface Random {
  /** Inclusive at both ends. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickElement<T>(elements: readonly T[]): T;
  /** Returns a lower-case version 4 UUID. */
  generateId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a MINSTD generator. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickElement(elements) {
      const element = elements[getInteger(0, elements.length - 1)];
      if (element === undefined) throw new RangeError('elements is empty');
      return element;
    },
    generateId: () => '########-####-4###-8###-############'.replace(/#/g, () => getInteger(0, 15).toString(16)),
  };
}
