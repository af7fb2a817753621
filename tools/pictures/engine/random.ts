import { createHash } from 'node:crypto';
import { FULL_TURN } from './math';

/** A seeded Mulberry32 generator. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readInt32LE();
  }

  getFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return minimum + (maximum - minimum) * (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32);
  }

  /** A value between `-limit` and `limit`. */
  getOffset(limit: number): number {
    return this.getFloat(-limit, limit);
  }

  getAngle(): number {
    return this.getFloat(0, FULL_TURN);
  }

  getSign(): number {
    return this.getFloat() < 0.5 ? -1 : 1;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.getFloat(0, items.length))];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getFloat() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
