import type { LucideIconNode } from '@lucide/icons';
import { createElement, type ElementType } from 'react';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';

import { getSvgAttributes, type GlyphProps } from './glyph-attributes';

const COMPONENTS_BY_TAG: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

function renderShape([tag, attributes]: LucideIconNode) {
  const component = COMPONENTS_BY_TAG[tag];
  if (!component) throw new Error(`COMPONENTS_BY_TAG has no entry for the SVG tag "${tag}".`);
  return createElement(component, attributes);
}

export function Glyph(props: GlyphProps) {
  return <Svg {...getSvgAttributes(props)}>{props.icon.node.map(renderShape)}</Svg>;
}
