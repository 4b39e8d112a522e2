export interface Random {
  /** Uniform in [0, 1). */
  drawFraction(): number;
  /** Both limits are inclusive. */
  drawInteger(min: number, max: number): number;
  drawNormal(mean: number, standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** A seeded mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawFraction,
    drawInteger,
    drawNormal: (mean, standardDeviation) =>
      mean +
      standardDeviation *
        Math.sqrt(-2 * Math.log(1 - drawFraction())) *
        Math.cos(2 * Math.PI * drawFraction()),
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawInteger(0, items.length - 1)] as (typeof items)[number],
  };
}
