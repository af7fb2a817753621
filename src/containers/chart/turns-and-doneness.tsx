import Thermometer from '@lucide/icons/icons/thermometer';
import Vibrate from '@lucide/icons/icons/vibrate';

import { formatDonenessLabel } from '../../domain/amounts/temperature';
import { formatTurns } from '../../domain/cooking/format-cook-plan';
import type { QuickCookPlan } from '../../domain/fryer/quick-cook';
import { useSettings } from '../../state/settings';
import { IconText } from '../../ui/icon';
import type { ColorName } from '../../ui/theme';

type TurnsAndDonenessProps = { plan: QuickCookPlan; color?: ColorName };

export function TurnsAndDoneness({ plan: { turns, cook }, color }: TurnsAndDonenessProps) {
  const { tempFirst } = useSettings();
  return (
    <>
      {turns.length > 0 && (
        <IconText icon={Vibrate} color={color}>
          {formatTurns(turns)}
        </IconText>
      )}
      {cook.doneTempF !== null && (
        <IconText icon={Thermometer} color={color}>
          {formatDonenessLabel(cook.doneTempF, tempFirst)}
        </IconText>
      )}
    </>
  );
}
