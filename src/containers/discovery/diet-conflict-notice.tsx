import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { StyleSheet } from 'react-native';

import type { DietConflicts } from '../../state/discovery/use-recipe-results';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

export function DietConflictNotice({ count, areShown, toggleVisibility }: DietConflicts) {
  const { fill } = useColors();
  if (count === 0) return null;

  return (
    <Row style={[styles.notice, LAYOUT_STYLES.spaceBetween, { backgroundColor: fill }]}>
      <IconText icon={areShown ? Eye : EyeOff}>
        {areShown
          ? `Showing ${count} outside your diet settings`
          : `${count} hidden by your diet settings`}
      </IconText>
      <Button variant="plain" label={areShown ? 'Hide' : 'Show'} onPress={toggleVisibility} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.md, borderRadius: RADIUS.md },
});
