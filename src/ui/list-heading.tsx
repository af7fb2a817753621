import { StyleSheet } from 'react-native';

import { Heading } from './text';
import { SPACING } from './theme';

/** The heading above a group of rows in a list. */
export function ListHeading({ title }: { title: string }) {
  return (
    <Heading variant="captionStrong" color="muted" style={styles.heading}>
      {title}
    </Heading>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.sm } });
