import { createElement } from 'react';

import { getSvgAttributes, type GlyphProps } from './glyph-attributes';

const STYLE = { flexShrink: 0 };

export function Glyph(props: GlyphProps) {
  return (
    <svg aria-hidden {...getSvgAttributes(props)} style={STYLE}>
      {props.icon.node.map(([tag, attributes]) => createElement(tag, attributes))}
    </svg>
  );
}
