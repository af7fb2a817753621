import { StyleSheet } from 'react-native';

import { type ColorNames, useColorStyle } from './color-style';
import { Icon, type IconData } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useWindowLayout } from './window-layout';

const LARGE_SIZE = 54;

type Preset = { content: ColorName; frame: ColorNames };

const PRESETS = {
  primary: { content: 'onAccent', frame: { backgroundColor: 'accent', borderColor: 'accent' } },
  secondary: { content: 'text', frame: { backgroundColor: 'surface', borderColor: 'line' } },
  tonal: { content: 'text', frame: { backgroundColor: 'fill', borderColor: 'fill' } },
  link: { content: 'accent', frame: {} },
  plain: { content: 'text', frame: {} },
} satisfies Record<string, Preset>;

type BaseProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof PRESETS;
  size?: 'regular' | 'large';
};

function usePreset(variant: keyof typeof PRESETS) {
  const { content, frame } = PRESETS[variant];
  return { contentColor: content, colorStyle: useColorStyle(frame) };
}

type ButtonProps = BaseProps & { icon?: IconData };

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

type IconButtonProps = BaseProps & { icon: IconData; color?: ColorName; isFilled?: boolean };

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
    borderColor: 'transparent',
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
