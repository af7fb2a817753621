import { mixRamp, parseRamp } from '../../engine/color';
import { clampValue } from '../../engine/math';
import { setFinish } from '../../engine/piece';
import { createSolid } from '../builders/solid';
import { crumb } from '../general/coatings/crumb';
import { PALETTES } from '../general/palettes';
import type { Shape } from '../types';

const TOP_Y = -28;
const WALL_WIDTH = 58;
const CRACKLING_WIDTH = 11;
/** The bands of fat and lean, from under the skin to the spiced base. */
const BELLY_BANDS = parseRamp(
  'e8c484 f8ecd0 f6e8cc d4a888 cca080 f4e4c8 d8b090 c89c7c b88860 7c4c28',
);

/** A cube of roast belly seen obliquely: crackling on top, bands of fat and lean on two walls. */
export const cracklingCube: Shape = {
  coating: crumb,
  color: PALETTES['deep-golden'],
  createPiece(context) {
    const { random, noise } = context;
    const cornerX = random.getSign() * random.getFloat(14, 28);
    const getEdgeOffset = (x: number) =>
      36 -
      26 * Math.max((cornerX - x) / (52 + cornerX), (x - cornerX) / (52 - cornerX)) +
      0.008 * cornerX * -x;
    const getWallDepth = (x: number, y: number) => y - TOP_Y - getEdgeOffset(x);
    const piece = createSolid(context, {
      halfLength: 52,
      halfWidth: 72,
      thickness: 3,
      bevel: 4,
      noiseOffset: 1.5,
      getDistance: (x, y) =>
        Math.max(Math.abs(x) - 52, getWallDepth(x, y) - WALL_WIDTH, TOP_Y - getEdgeOffset(-x) - y),
      addRelief(point) {
        point.height += 26 * (1 - clampValue(getWallDepth(point.x, point.y) / WALL_WIDTH));
      },
      addDetail(point) {
        const { x, y } = point;
        const depth = getWallDepth(x, y) - CRACKLING_WIDTH + 1.5 * noise.sampleSmooth(x, y, 7);
        if (depth < 0) return;
        const fiber = noise.sampleSmooth(x, y, 9, 3);
        point.height = point.bareHeight - 0.12 * Math.abs(x - cornerX) + 0.3 * fiber;
        mixRamp(
          point,
          BELLY_BANDS,
          depth / (WALL_WIDTH - CRACKLING_WIDTH) +
            0.07 * noise.sampleSmooth(x, y, 34) +
            0.02 * fiber,
        );
        setFinish(point, 0.7, 0.7);
      },
    });
    return { ...piece, isUpright: true };
  },
};
