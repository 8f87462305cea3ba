/** A seeded linear congruential generator: the same seed gives the same sample data. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  }

  /** In [0, 1). */
  getFraction(): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Both bounds are included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getDigits(digitCount: number): string {
    return String(this.getInteger(0, 10 ** digitCount - 1)).padStart(digitCount, '0');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item;
  }
}
