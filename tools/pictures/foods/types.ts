import type { Color, Ramp } from '../engine/color';
import type { Noise } from '../engine/noise';
import type { Piece, SurfacePoint } from '../engine/piece';
import type { Random } from '../engine/random';
import type { Stage } from '../layouts/region';

/** Adds texture to `point.height` and sets or tints the point's color and finish. */
export type Texture = (point: SurfacePoint, noise: Noise, ramp: Ramp) => void;

/** The whole outside of a piece. `raggedness` is how many pixels it roughens the outline by. */
export type Coating = { raggedness: number; applyTexture: Texture };

/** A layer over the coating, such as melted cheese. `color` is its default. */
export type Topping = { color: Ramp; applyTexture: Texture };

/** What a shape needs to create one piece. */
export type ShapeContext = {
  random: Random;
  noise: Noise;
  /** The index of this piece among those of its food, for shapes that alternate variants. */
  pieceIndex: number;
  color: Ramp;
  /** The description's override of the shape's second color: a cut face, skin or filling. */
  accent?: Ramp;
  raggedness: number;
  /** Applies the coating and toppings. Set `height`, `browning` and `centrality` first. */
  applyCoating: (point: SurfacePoint) => void;
};

/** The geometry of a food. `coating` and `color` are its defaults. */
export type Shape = {
  coating: Coating;
  color: Ramp;
  createPiece: (context: ShapeContext) => Piece;
};

/** One entry of a description's `foods`, with its names resolved. */
export type Food = {
  shape: Shape;
  count: number;
  size?: number;
  coating?: Coating;
  color?: Ramp;
  accent?: Ramp;
  toppings?: readonly Topping[];
};

/** Fills a region, under the food as `bed` or next to it as `side`. */
export type Side = { dominantColor: Color; drawSide: (stage: Stage) => void };

/** Small pieces scattered last. `count` is for a full plate; most that miss the food are dropped. */
export type Garnish = { count: number; createPiece: (random: Random) => Piece };

/** The names that a food group adds to the description format. */
export type FoodGroup = {
  shapes?: Record<string, Shape>;
  coatings?: Record<string, Coating>;
  toppings?: Record<string, Topping>;
  sides?: Record<string, Side>;
  garnishes?: Record<string, Garnish>;
  palettes?: Record<string, Ramp>;
};
