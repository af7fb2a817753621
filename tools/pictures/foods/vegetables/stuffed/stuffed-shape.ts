import type { Ramp } from '../../../engine/color';
import { smoothStep } from '../../../engine/math';
import { createPose } from '../../../engine/piece';
import { createSolid } from '../../builders/solid';
import { createShapeContext } from '../../food-pieces';
import type { Coating, Shape } from '../../types';
import { createStem } from '../stem';

const WALL_HEIGHT = 24;

type StuffedOptions = {
  halfLength: number;
  halfWidth: number;
  /** The width of the skin that shows around the filling. */
  wallWidth: number;
  hasStem?: boolean;
  skin: { coating: Coating; color: Ramp };
  filling: { coating: Coating; color: Ramp };
  getDistance: (x: number, y: number) => number;
};

/** The description's coating, color and toppings apply to the filling, and `accent` to the skin. */
export function createStuffedShape(options: StuffedOptions): Shape {
  const { halfLength, halfWidth, wallWidth, hasStem, skin, getDistance } = options;
  return {
    ...options.filling,
    createPiece(context) {
      const { random, noise, pieceIndex, accent = skin.color } = context;
      const skinContext = createShapeContext({ ...skin, color: accent }, pieceIndex, random);
      const shell = createSolid(skinContext, {
        halfLength,
        halfWidth,
        thickness: WALL_HEIGHT,
        bevel: 1.2 * wallWidth,
        noiseOffset: 4,
        getDistance,
        addRelief(point, distance) {
          point.height -= 8 * smoothStep(-wallWidth, -wallWidth - 10, distance);
        },
      });
      const filling = createSolid(context, {
        halfLength: halfLength - wallWidth / 2,
        halfWidth: halfWidth - wallWidth / 2,
        thickness: 0.3 * (halfWidth - wallWidth),
        bevel: halfWidth - wallWidth,
        noiseOffset: 0.3 * wallWidth,
        coreDepth: 0.9 * (halfWidth - wallWidth),
        getDistance: (x, y) => getDistance(x, y) + wallWidth,
      });
      const stem = { piece: createStem(noise), pose: createPose(halfLength + 12), elevation: 29 };
      return {
        ...shell,
        parts: [
          { piece: filling, pose: createPose(), elevation: WALL_HEIGHT - 5 },
          ...(hasStem ? [stem] : []),
        ],
      };
    },
  };
}
