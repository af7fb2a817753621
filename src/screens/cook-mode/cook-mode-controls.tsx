import ArrowLeft from '@lucide/icons/icons/arrow-left';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { AddMinuteButton, TimerStateButton } from '../../containers/timers/timer-buttons';
import type { CookPlan } from '../../domain/cooking/cook-plan';
import type { Timer } from '../../domain/timers/timer';
import { useAppNavigation } from '../../navigation/routes';
import { moveCookSession } from '../../state/cooking/cook-mode-actions';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';
import { RADIUS } from '../../ui/theme';

type CookModeControlsProps = { plan: CookPlan; planIndex: number; timer?: Timer };

export function CookModeControls({ plan, planIndex, timer }: CookModeControlsProps) {
  const app = useApp();
  const navigation = useAppNavigation();
  const buttonProps = { variant: 'tonal', size: 'large', style: styles.button } as const;

  return (
    <>
      <IconButton
        {...buttonProps}
        icon={ArrowLeft}
        label="Previous step"
        disabled={planIndex === 0}
        onPress={() => moveCookSession(app, plan, -1)}
      />
      {timer && <TimerStateButton {...buttonProps} timer={timer} />}
      {timer && <AddMinuteButton {...buttonProps} timer={timer} />}
      {planIndex < plan.steps.length ? (
        <IconButton
          {...buttonProps}
          icon={ArrowRight}
          label="Next step"
          onPress={() => moveCookSession(app, plan, 1)}
        />
      ) : (
        <Button {...buttonProps} variant="primary" label="Finish" onPress={navigation.goBack} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 64, paddingHorizontal: 0, borderRadius: RADIUS.lg },
});
