import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useScaledTextStyle } from './font-scale';
import { Icon, type IconData } from './icon';
import { Column, Row } from './layout';
import { ErrorText } from './live-text';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { TEXT_STYLES } from './typography';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` as the accessible name only, for a field whose icon and placeholder explain it. */
  hidesLabel?: boolean;
  error?: string | null;
  icon?: IconData;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField(props: TextFieldProps) {
  const { label, hidesLabel, error, icon, trailing, onFocus, onBlur, ...inputProps } = props;
  const colors = useColors();
  const textStyle = useScaledTextStyle(TEXT_STYLES.body);
  const [isFocused, setIsFocused] = useState(false);
  const isTextArea = inputProps.multiline && inputProps.submitBehavior !== 'submit';
  const idleBorderColor = error ? colors.danger : colors.line;
  const borderColor = isFocused ? colors.accent : idleBorderColor;

  return (
    <Column gap="xs">
      {!hidesLabel && (
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <Row style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[textStyle, styles.input, isTextArea && styles.textArea, { color: colors.text }]}
        />
        {trailing}
      </Row>
      {error ? <ErrorText>{error}</ErrorText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  // The border of the box shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  textArea: { minHeight: 96, textAlignVertical: 'top' },
});
