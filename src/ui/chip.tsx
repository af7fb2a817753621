import { StyleSheet } from 'react-native';

import { useColorStyle } from './color-style';
import { Icon, type IconData } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconData;
  trailingIcon?: IconData;
};

export function Chip(props: ChipProps) {
  const { label, role = 'button', isSelected = false, icon, trailingIcon, style, ...rest } = props;
  const contentColor = isSelected ? 'background' : 'text';
  const colorStyle = useColorStyle({
    backgroundColor: isSelected ? 'text' : 'surface',
    borderColor: isSelected ? 'text' : 'line',
  });
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, colorStyle, style]}
    >
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <Text variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={contentColor} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
