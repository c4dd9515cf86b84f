import { createHash } from 'node:crypto';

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
}
