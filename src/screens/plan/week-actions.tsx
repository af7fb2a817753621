import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Repeat from '@lucide/icons/icons/repeat';
import Sparkles from '@lucide/icons/icons/sparkles';
import Target from '@lucide/icons/icons/target';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanEntry } from '../../domain/plan/plan';
import { useHasPlanAccess } from '../../state/plan/use-plan';
import { addWeekToList, fillWeek, repeatPreviousWeek } from '../../state/plan/week-actions';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import type { IconData } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';
import { TargetsSheet } from './targets-sheet';

type ToolButtonProps = { icon: IconData; label: string; disabled?: boolean; onPress(): void };

function ToolButton(props: ToolButtonProps) {
  return <Button {...props} variant="plain" style={styles.toolButton} />;
}

type WeekActionsProps = {
  startDate: string;
  weekEntries: PlanEntry[];
  onReorder(): void;
  /** Omitted while the current week is showing. */
  onShowCurrentWeek?(): void;
};

export function WeekActions(props: WeekActionsProps) {
  const { startDate, weekEntries, onReorder, onShowCurrentWeek } = props;
  const app = useApp();
  const { isLandscape } = useWindowLayout();
  const isEditable = useHasPlanAccess();
  const [isEditingTargets, setIsEditingTargets] = useState(false);

  return (
    <Column gap="xs" style={isLandscape && styles.singleRow}>
      <Row wraps style={isLandscape && styles.mainButtons}>
        <Button
          variant="primary"
          size="large"
          icon={Sparkles}
          label="Plan my week"
          disabled={!isEditable}
          onPress={() => fillWeek(app, startDate)}
          style={styles.mainButton}
        />
        <Button
          size="large"
          label="Add week to list"
          disabled={!isEditable}
          onPress={() => addWeekToList(app, startDate)}
          style={styles.mainButton}
        />
      </Row>
      {isEditable && (
        <View style={styles.toolbar}>
          <ToolButton icon={Target} label="Targets" onPress={() => setIsEditingTargets(true)} />
          <ToolButton
            icon={ArrowUpDown}
            label="Reorder"
            disabled={weekEntries.length === 0}
            onPress={onReorder}
          />
          <ToolButton
            icon={Repeat}
            label="Repeat last week"
            onPress={() => repeatPreviousWeek(app, startDate)}
          />
          {onShowCurrentWeek && (
            <ToolButton icon={CalendarDays} label="Back to today" onPress={onShowCurrentWeek} />
          )}
        </View>
      )}
      {isEditingTargets && <TargetsSheet onClose={() => setIsEditingTargets(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  singleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mainButtons: { minWidth: 360, maxWidth: '100%' },
  mainButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  toolbar: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  toolButton: { gap: 6, paddingHorizontal: 0 },
});
