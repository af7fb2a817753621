import { Screen } from '../../containers/screen';

export function ChartScreen() {
  return <Screen title="Chart">{null}</Screen>;
}
