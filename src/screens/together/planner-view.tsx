import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';

import { Screen, ScreenScroll } from '../../containers/screen';
import { MAX_BATCH_COUNT } from '../../domain/together/build-timeline';
import { MAX_DISH_COUNT } from '../../domain/together/together-draft';
import { startTogetherRun } from '../../state/together/together-actions';
import { useTogetherPlan } from '../../state/together/use-together-plan';
import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column, LAYOUT_STYLES } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DishCard } from './dish-card';
import { DishPicker } from './dish-picker';
import { EmptySelection } from './empty-selection';
import { TimelinePreview } from './timeline-preview';

export function PlannerView() {
  const app = useApp();
  const { entries, result } = useTogetherPlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const needsAnotherDish = result.status === 'too-few-dishes';

  const startButton = result.status === 'ready' && (
    <Button
      variant="primary"
      size="large"
      icon={Play}
      label="Start cooking"
      onPress={() => startTogetherRun(app, result.timeline)}
      style={LAYOUT_STYLES.fill}
    />
  );

  return (
    <Screen title="Cook together" hasBackButton footer={startButton}>
      <ScreenScroll>
        {entries.length === 0 && needsAnotherDish && (
          <EmptySelection onAddDish={() => setIsPickerOpen(true)} />
        )}
        {entries.length > 0 && (
          <Column gap="sm">
            {entries.map((entry) => (
              <DishCard key={`${entry.selection.source}:${entry.selection.id}`} {...entry} />
            ))}
            {needsAnotherDish && (
              <Text color="muted">Add one or two more, and they’ll be ready at the same time.</Text>
            )}
            {entries.length < MAX_DISH_COUNT && (
              <Button
                variant={needsAnotherDish ? 'primary' : 'link'}
                size={needsAnotherDish ? 'large' : 'regular'}
                icon={Plus}
                label="Add a dish"
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </Column>
        )}
        {result.status === 'too-many-batches' && (
          <Banner
            message={`That’s ${result.batchCount} batches in your fryer, and ${MAX_BATCH_COUNT} is the most. Choose fewer servings.`}
          />
        )}
        {result.status === 'oversized-dish' && (
          <Banner
            message={`${result.dishName} is too big for your basket. Choose fewer servings or another dish.`}
          />
        )}
        {result.status === 'ready' && <TimelinePreview timeline={result.timeline} />}
      </ScreenScroll>
      {isPickerOpen && <DishPicker onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
