import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useWindowLayout } from './use-window-layout';

const LARGE_SIZE = 54;

type Preset = { content: ColorName; background?: ColorName; border?: ColorName };

const PRESETS = {
  primary: { content: 'onAccent', background: 'accent' },
  secondary: { content: 'text', background: 'surface', border: 'line' },
  tonal: { content: 'text', background: 'fill' },
  link: { content: 'accent' },
  plain: { content: 'text' },
} satisfies Record<string, Preset>;

type BaseProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof PRESETS;
  size?: 'regular' | 'large';
};

function usePreset(variant: keyof typeof PRESETS) {
  const colors = useColors();
  const { content, background, border }: Preset = PRESETS[variant];
  const backgroundColor = background ? colors[background] : 'transparent';
  const borderColor = border ? colors[border] : backgroundColor;
  return { contentColor: content, colorStyle: { backgroundColor, borderColor } };
}

type ButtonProps = BaseProps & { icon?: IconComponent };

export function Button({ label, icon, variant = 'secondary', size, style, ...props }: ButtonProps) {
  const { contentColor, colorStyle } = usePreset(variant);
  const isLarge = size === 'large';
  const { isNarrow } = useWindowLayout();
  // The label of a large button needs the icon's width to stay on one line.
  const showsIcon = !(isLarge && isNarrow);
  return (
    <Touchable
      {...props}
      style={[
        styles.base,
        styles.button,
        isLarge && styles.large,
        variant === 'link' && styles.link,
        colorStyle,
        style,
      ]}
    >
      {icon && showsIcon && <Icon icon={icon} color={contentColor} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = BaseProps & { icon: IconComponent; color?: ColorName; isFilled?: boolean };

/** `label` is the accessible name. */
export function IconButton(props: IconButtonProps) {
  const { label, icon, color, isFilled, variant = 'plain', size, style, ...touchableProps } = props;
  const { contentColor, colorStyle } = usePreset(variant);
  const diameter = size === 'large' ? LARGE_SIZE : MIN_TOUCH_SIZE;
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.base, { width: diameter, height: diameter }, colorStyle, style]}
    >
      <Icon icon={icon} color={color ?? contentColor} size={22} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: LARGE_SIZE / 2,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: LARGE_SIZE },
  link: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
