const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 4;

/** A Lehmer generator: the same seed always gives the same numbers. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
    // The first numbers of neighbouring seeds are close to each other.
    for (let index = 0; index < WARM_UP_COUNT; index += 1) this.drawFraction();
  }

  drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both bounds are included. */
  drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Glucose is skewed upwards, which a log-normal distribution reproduces. */
  drawLogNormal(median: number, sigma: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.drawFraction()));
    return median * Math.exp(sigma * radius * Math.cos(2 * Math.PI * this.drawFraction()));
  }
}
