import type { LucideIconData } from '@lucide/icons';

export type GlyphProps = { icon: LucideIconData; size: number; color: string; isFilled: boolean };

/** Lucide draws on a 24-unit grid. The shapes inherit these attributes from their root. */
export function getSvgAttributes({ size, color, isFilled }: GlyphProps) {
  return {
    viewBox: '0 0 24 24',
    width: size,
    height: size,
    fill: isFilled ? color : 'none',
    stroke: color,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}
