import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColorStyle } from './color-style';
import { useScaledTextStyle } from './font-scale';
import type { ColorName } from './theme';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from './typography';

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colorStyle = useColorStyle({ color });
  const maxFontScale = props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  const textStyle = useScaledTextStyle([TEXT_STYLES[variant], colorStyle, style], maxFontScale);
  return <NativeText {...props} maxFontSizeMultiplier={maxFontScale} style={textStyle} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'heading'}
      {...props}
    />
  );
}
