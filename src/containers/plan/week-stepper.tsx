import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';

import { DAYS_PER_WEEK, formatWeekRange } from '../../domain/plan/plan-dates';
import { IconButton } from '../../ui/button';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { LiveText } from '../../ui/live-text';

type WeekStepperProps = { startDate: string; onShift(dayCount: number): void };

export function WeekStepper({ startDate, onShift }: WeekStepperProps) {
  return (
    <Row gap="xs" style={[LAYOUT_STYLES.shrink, LAYOUT_STYLES.spaceBetween]}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onShift(-DAYS_PER_WEEK)}
      />
      <LiveText variant="bodyStrong" style={LAYOUT_STYLES.shrink}>
        {formatWeekRange(startDate)}
      </LiveText>
      <IconButton icon={ChevronRight} label="Next week" onPress={() => onShift(DAYS_PER_WEEK)} />
    </Row>
  );
}
