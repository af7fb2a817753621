import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '../device/views/glyph';
import { useFontScale } from './font-scale';
import { LAYOUT_STYLES, Row } from './layout';
import { Text } from './text';
import { type ColorName, useColors } from './theme';

/** Import each from '@lucide/icons/icons/<name>'. The package index holds every icon. */
export type IconData = LucideIconData;

type IconProps = { icon: IconData; color?: ColorName; size?: number; isFilled?: boolean };

export function Icon({ icon, color = 'text', size = 20, isFilled = false }: IconProps) {
  return <Glyph icon={icon} size={size} color={useColors()[color]} isFilled={isFilled} />;
}

const MAX_ICON_SCALE = 1.5;

type IconTextProps = { icon: IconData; color?: ColorName; children: ReactNode };

export function IconText({ icon, color, children }: IconTextProps) {
  const iconScale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <Row style={styles.iconText}>
      <Icon icon={icon} color={color} size={16 * iconScale} />
      <Text variant="caption" color={color} style={LAYOUT_STYLES.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ iconText: { flexShrink: 1, columnGap: 6 } });
