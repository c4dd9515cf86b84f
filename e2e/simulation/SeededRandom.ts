import { createHash } from 'node:crypto';

/** A sequence of pseudo-random values that depends only on `seed`. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: string) {}

  generateBytes(byteCount: number) {
    this.counter += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
    return digest.subarray(0, byteCount);
  }

  /** From 0, inclusive, to 1. */
  generateFraction() {
    return this.generateBytes(4).readUInt32BE() / 2 ** 32;
  }

  generateNumber(min: number, max: number) {
    return min + this.generateFraction() * (max - min);
  }

  generateBoolean(probability = 0.5) {
    return this.generateFraction() < probability;
  }

  /** A text that occurs once in a simulation. */
  generateMarker() {
    return `marker${this.generateBytes(6).toString('hex')}`;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.generateFraction() * items.length)];
  }

  pickRequiredItem<Item>(items: readonly Item[]): Item {
    const item = this.pickItem(items);
    if (item === undefined) throw new Error('items is empty or holds undefined');
    return item;
  }
}
