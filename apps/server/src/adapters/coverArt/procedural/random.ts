import { createHash } from "node:crypto";

/** Repeatable chance: the same seed draws the same cover. */
export class Random {
  private pool = Buffer.alloc(0);
  private refills = 0;

  constructor(private readonly seed: string) {}

  between(low: number, high: number): number {
    if (this.pool.length === 0) {
      this.pool = createHash("shake128", { outputLength: 4096 })
        .update(`${this.refills++}:${this.seed}`)
        .digest();
    }
    const fraction = this.pool.readUInt32LE() / 2 ** 32;
    this.pool = this.pool.subarray(4);
    return low + fraction * (high - low);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.between(0, items.length))]!;
  }

  /** A smooth curve from −1 to 1 that turns about once per `wavelength`. */
  wobble(wavelength: number, octaves = 3): (x: number) => number {
    const waves = Array.from({ length: octaves }, (_, octave) => ({
      rate: (2 * Math.PI * 2.1 ** octave * this.between(0.8, 1.2)) / wavelength,
      phase: this.between(0, 2 * Math.PI),
      weight: 0.5 ** (octave + 1),
    }));
    return (x) =>
      waves.reduce(
        (sum, { rate, phase, weight }) =>
          sum + weight * Math.sin(rate * x + phase),
        0,
      );
  }
}
