export interface Random {
  /** Returns a number from 0 inclusive to 1 exclusive. */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
  createId(): string;
}

/** Returns a deterministic xorshift generator. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) | 1;

  function getFraction(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: <T>(items: readonly T[]) => items[getInteger(0, items.length - 1)] as T,
    createId: () =>
      'xx-x-x-x-xxx'.replace(/x/g, () => getInteger(0, 0xffff).toString(16).padStart(4, '0')),
  };
}
