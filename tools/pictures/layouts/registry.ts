import { arrangePile, arrangeSpread, arrangeToss } from './heaps';
import type { Layout } from './region';
import { arrangeRow, arrangeSingle } from './rows';
import { arrangeSections } from './sections';
import { arrangeSkewers } from './skewers';

export const LAYOUTS: Readonly<Record<string, Layout>> = {
  pile: arrangePile,
  spread: arrangeSpread,
  toss: arrangeToss,
  sections: arrangeSections,
  row: arrangeRow,
  single: arrangeSingle,
  skewers: arrangeSkewers,
};
