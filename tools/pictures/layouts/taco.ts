import { getDomeProfile, getEllipseDistance } from '../engine/distance';
import { measureFootprint } from '../engine/footprint';
import { sumValues } from '../engine/math';
import { Noise } from '../engine/noise';
import { createPose, type Part, type Piece } from '../engine/piece';
import type { Random } from '../engine/random';
import type { SizedPiece } from '../foods/food-pieces';
import { createSlawShred } from '../foods/general/sides/strands';
import { applyTortillaTexture } from '../foods/general/sides/tortilla';

const HALF_LENGTH = 190;
const FOLD_Y = 80;
const BACK_FLAP_WIDTH = 170;
const FRONT_FLAP_WIDTH = 84;
const FILLING_AREA = 24_000;
const SHRED_COUNT = 70;

/** Half of a folded tortilla: a half ellipse whose straight edge is the rounded fold. */
function createFlap(random: Random, width: number, foldHeight: number): Piece {
  const noise = new Noise(random);
  return {
    halfLength: HALF_LENGTH + 8,
    halfWidth: BACK_FLAP_WIDTH - FOLD_Y + 4,
    sinkDepth: 6,
    paintPoint(point) {
      const { x, y } = point;
      const foldDistance = y - FOLD_Y + 10 * (x / HALF_LENGTH) ** 2;
      const rimDistance =
        getEllipseDistance(x, y - FOLD_Y, HALF_LENGTH, width) + 3 * noise.sampleSmooth(x, y, 50);
      if (foldDistance > 0 || rimDistance > 0) return false;
      const bulge = 1 - 0.5 * (x / HALF_LENGTH) ** 2;
      point.height =
        6 +
        foldHeight * bulge * getDomeProfile(foldDistance, 44) +
        3 * getDomeProfile(rimDistance, 4);
      applyTortillaTexture(point, noise);
      return true;
    },
  };
}

/** A folded tortilla lying on its side, with slaw and `pieces` showing between its flaps. */
export function createTaco(pieces: readonly SizedPiece[], random: Random): Piece {
  const getOpeningY = (along: number) => -26 + 62 * along * along;
  const shreds = Array.from({ length: SHRED_COUNT }, (): Part => {
    const along = random.getOffset(1);
    const pose = createPose(
      140 * along,
      getOpeningY(along) + random.getOffset(32),
      random.getAngle(),
      0.75,
    );
    return { piece: createSlawShred(random), pose, elevation: random.getFloat(9, 16) };
  });
  const scale = Math.sqrt(
    FILLING_AREA / sumValues(pieces.map(({ piece }) => measureFootprint(piece).area)),
  );
  const filling = pieces.map(({ piece, size }, index): Part => {
    const along = (2 * (index + 0.5)) / pieces.length - 1;
    const reach = HALF_LENGTH - 10 - 0.6 * piece.halfLength * scale;
    const y = getOpeningY(0.85 * along) + (index % 2 === 0 ? 10 : -10);
    return {
      piece,
      pose: createPose(reach * along, y, 0.5 * along + random.getOffset(0.5), scale * size),
      elevation: random.getFloat(12, 20),
    };
  });
  const frontFlap = {
    piece: createFlap(random, FRONT_FLAP_WIDTH, 26),
    pose: createPose(),
    elevation: 30,
  };
  return { ...createFlap(random, BACK_FLAP_WIDTH, 0), parts: [...shreds, ...filling, frontFlap] };
}
