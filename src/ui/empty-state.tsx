import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconData } from './icon';
import { Column, LAYOUT_STYLES } from './layout';
import { Heading, Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

type EmptyStateProps = {
  icon: IconData;
  title: string;
  /** 1 on a screen that has no other heading. */
  headingLevel?: 1;
  /** Says what to do next. */
  message: string;
  /** The buttons that do it. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, headingLevel, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: useColors().fill }]}>
        <Icon icon={icon} color="accent" size={30} />
      </View>
      <Heading level={headingLevel} style={LAYOUT_STYLES.centerText}>
        {title}
      </Heading>
      <Text color="muted" style={[LAYOUT_STYLES.centerText, styles.message]}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xxl,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADIUS.pill },
  message: { maxWidth: 340, marginBottom: SPACING.sm },
});
