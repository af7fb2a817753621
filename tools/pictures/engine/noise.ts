import { Random } from './random';

const LATTICE_BITS = 7;
const LATTICE_MASK = (1 << LATTICE_BITS) - 1;
const LATTICE_POINT_COUNT = 1 << (2 * LATTICE_BITS);
const OCTAVE_GAIN = 0.55;

function createTable(seed: string, getValue: (random: Random) => number): Float32Array {
  const random = new Random(seed);
  return Float32Array.from({ length: LATTICE_POINT_COUNT }, () => getValue(random));
}

// The two gradient tables share a seed, so each pair of entries is a unit vector.
const GRADIENT_X = createTable('gradient', (random) => Math.cos(random.getAngle()));
const GRADIENT_Y = createTable('gradient', (random) => Math.sin(random.getAngle()));
const CELL_X = createTable('cell x', (random) => random.getFloat());
const CELL_Y = createTable('cell y', (random) => random.getFloat());
const CELL_VALUE = createTable('cell value', (random) => random.getFloat());

function getLatticeIndex(column: number, row: number): number {
  return ((row & LATTICE_MASK) << LATTICE_BITS) | (column & LATTICE_MASK);
}

function projectGradient(column: number, row: number, x: number, y: number): number {
  const index = getLatticeIndex(column, row);
  return (GRADIENT_X[index] ?? 0) * x + (GRADIENT_Y[index] ?? 0) * y;
}

function sampleGradientNoise(latticeX: number, latticeY: number): number {
  const column = Math.floor(latticeX);
  const row = Math.floor(latticeY);
  const x = latticeX - column;
  const y = latticeY - row;
  const weightX = x * x * (3 - 2 * x);
  const topLeft = projectGradient(column, row, x, y);
  const bottomLeft = projectGradient(column, row + 1, x, y - 1);
  const top = topLeft + weightX * (projectGradient(column + 1, row, x - 1, y) - topLeft);
  const bottom =
    bottomLeft + weightX * (projectGradient(column + 1, row + 1, x - 1, y - 1) - bottomLeft);
  return 1.5 * (top + y * y * (3 - 2 * y) * (bottom - top));
}

/** The nearest cell of cellular noise. Distances are in cell widths; `value` is 0 to 1. */
type Cell = { centerDistance: number; borderDistance: number; value: number };

/** A noise field with its own offset, so that no two pieces share a texture. Sizes are pixels. */
export class Noise {
  private readonly offsetX: number;
  private readonly offsetY: number;
  private readonly cell: Cell = { centerDistance: 0.5, borderDistance: 0.5, value: 0.5 };

  constructor(random: Random) {
    this.offsetX = random.getFloat(0, LATTICE_MASK);
    this.offsetY = random.getFloat(0, LATTICE_MASK);
  }

  /** Smooth noise from about -1 to 1. Unequal sizes stretch it into streaks. */
  sampleSmooth(x: number, y: number, sizeX: number, sizeY = sizeX): number {
    return sampleGradientNoise(x / sizeX + this.offsetX, y / sizeY + this.offsetY);
  }

  /** Smooth noise plus finer octaves, each rotated and about half the size of the last. */
  sampleFractal(x: number, y: number, size: number, octaveCount = 2): number {
    let latticeX = x / size + this.offsetX;
    let latticeY = y / size + this.offsetY;
    let sum = 0;
    for (let octave = 0, gain = 1; octave < octaveCount; octave++, gain *= OCTAVE_GAIN) {
      sum += gain * sampleGradientNoise(latticeX, latticeY);
      const rotatedX = 1.7 * latticeX + 1.2 * latticeY;
      latticeY = 1.7 * latticeY - 1.2 * latticeX;
      latticeX = rotatedX;
    }
    return sum;
  }

  /** Cellular noise for crumbs, blisters and cracks. The next call overwrites the result. */
  sampleCells(x: number, y: number, sizeX: number, sizeY = sizeX): Readonly<Cell> {
    const latticeX = x / sizeX + this.offsetX;
    const latticeY = y / sizeY + this.offsetY;
    const centerColumn = Math.floor(latticeX) | 0;
    const centerRow = Math.floor(latticeY) | 0;
    let nearest = Infinity;
    let secondNearest = Infinity;
    let nearestIndex = 0;
    for (let row = centerRow - 1; row <= centerRow + 1; row++) {
      for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
        const index = getLatticeIndex(column, row);
        const deltaX = column + (CELL_X[index] ?? 0) - latticeX;
        const deltaY = row + (CELL_Y[index] ?? 0) - latticeY;
        const squaredDistance = deltaX * deltaX + deltaY * deltaY;
        if (squaredDistance < nearest) {
          secondNearest = nearest;
          nearest = squaredDistance;
          nearestIndex = index;
        } else if (squaredDistance < secondNearest) {
          secondNearest = squaredDistance;
        }
      }
    }
    this.cell.centerDistance = Math.sqrt(nearest);
    this.cell.borderDistance = Math.sqrt(secondNearest) - this.cell.centerDistance;
    this.cell.value = CELL_VALUE[nearestIndex] ?? 0;
    return this.cell;
  }
}
