import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { RADIUS } from '../../ui/theme';

export function CardButton(props: Pick<PressableProps, 'disabled' | 'onPress' | 'children'>) {
  return (
    <Pressable
      {...props}
      role="button"
      accessibilityHint="Opens the recipe"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: RADIUS.xl },
  pressed: { transform: [{ scale: 0.985 }] },
});
