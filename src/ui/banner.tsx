import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { useFontScale } from './font-scale';
import { type IconData, IconText } from './icon';
import { Row } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

/** At a font scale of 1. With less room, the action moves to its own line. */
const MIN_MESSAGE_WIDTH = 170;

type BannerProps = {
  message: string;
  icon?: IconData;
  action?: { label: string; onPress(): void };
};

export function Banner({ message, icon = TriangleExclamationPoint, action }: BannerProps) {
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <Row
      wraps
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColors().warningFill }]}
    >
      <Row style={[styles.message, { flexBasis }]}>
        <IconText icon={icon} color="warning">
          {message}
        </IconText>
      </Row>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    rowGap: 0,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: { paddingHorizontal: SPACING.xs },
});
