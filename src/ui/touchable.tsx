import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** The base of every control. It dims while pressed or disabled and defaults to the button role. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps) {
  // react-native-web activates only buttons with the space bar, not checkboxes or switches.
  const keyboardProps = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (role === 'button' || event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...keyboardProps}
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a double click would select the label.
  control: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
