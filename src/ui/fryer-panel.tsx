import type { ComponentProps } from 'react';

import { Card } from './layout';
import { ColorsContext, DARK_COLORS } from './theme';

/** The dark card with amber figures. Its children use the dark palette in both color schemes. */
export function FryerPanel(props: ComponentProps<typeof Card>) {
  return (
    <ColorsContext value={DARK_COLORS}>
      <Card gap="md" {...props} />
    </ColorsContext>
  );
}
