import Trash from '@lucide/icons/icons/trash';
import { StyleSheet } from 'react-native';

import { RecipePicture } from '../../containers/recipe-picture';
import type { ListSection } from '../../domain/shopping/list-sections';
import { useAppNavigation } from '../../navigation/routes';
import { removeFromList } from '../../state/shopping/remove-from-list';
import { useApp } from '../../state/use-app';
import { IconButton } from '../../ui/button';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The top of a section's card. The list is virtualized, so each row draws a part of the card. */
export function SectionHeader({
  section,
  isRemovable,
}: {
  section: ListSection;
  isRemovable: boolean;
}) {
  const { title, recipe, lines } = section;
  const app = useApp();
  const colors = useColors();
  const navigation = useAppNavigation();
  const heading = (
    <Heading variant="bodyStrong" style={LAYOUT_STYLES.fill}>
      {title}
    </Heading>
  );

  return (
    <Row style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {recipe ? (
        <Touchable
          onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
          style={styles.link}
        >
          <RecipePicture recipe={recipe} size="thumbnail" style={styles.thumbnail} />
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {isRemovable && (
        <IconButton
          icon={Trash}
          label={`Remove ${title}`}
          color="muted"
          onPress={() =>
            removeFromList(
              app,
              lines.flatMap((line) => line.items),
              title,
            )
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
