import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from './font-scale';
import { LAYOUT_STYLES, Row } from './layout';
import { Text } from './text';
import { type ColorName, useColors } from './theme';

/** Import each from 'lucide-react-native/icons/<name>'. The package index adds 240 KB. */
export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; color?: ColorName; size?: number; isFilled?: boolean };

export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}

const MAX_ICON_SCALE = 1.5;

type IconTextProps = { icon: IconComponent; color?: ColorName; children: ReactNode };

export function IconText({ icon, color, children }: IconTextProps) {
  const iconScale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <Row style={[LAYOUT_STYLES.shrink, { gap: 6 }]}>
      <Icon icon={icon} color={color} size={16 * iconScale} />
      <Text variant="caption" color={color} style={LAYOUT_STYLES.shrink}>
        {children}
      </Text>
    </Row>
  );
}
