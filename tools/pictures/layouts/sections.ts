import { FULL_TURN, getLength, getStripeDistance } from '../engine/math';
import { arrangePile } from './heaps';
import { measureRegion, type Layout, type Region } from './region';

/** Sectors overlap by this many pixels, so that neighboring piles touch. */
const SECTOR_OVERLAP = 14;

/** Each food in its own sector, as in a grain bowl. The first food takes a double share. */
export const arrangeSections: Layout = (stage, pieces) => {
  const { center } = measureRegion(stage.region);
  const foodCount = new Set(pieces.map(({ foodIndex }) => foodIndex)).size;
  const sectorAngle = FULL_TURN / (foodCount + 1);
  const startAngle = stage.random.getAngle();
  for (let foodIndex = foodCount - 1; foodIndex >= 0; foodIndex--) {
    const halfAngle = foodIndex === 0 ? sectorAngle : sectorAngle / 2;
    const middleAngle = startAngle + (foodIndex + 1) * sectorAngle - halfAngle;
    const region: Region = (position) => {
      const x = position.x - center.x;
      const y = position.y - center.y;
      const excessAngle = getStripeDistance(Math.atan2(y, x) - middleAngle, FULL_TURN) - halfAngle;
      return Math.max(stage.region(position), excessAngle * getLength(x, y) - SECTOR_OVERLAP);
    };
    arrangePile(
      { ...stage, region },
      pieces.filter((piece) => piece.foodIndex === foodIndex),
    );
  }
};
