import { Screen } from '../../containers/screen';

export function PlanScreen() {
  return <Screen title="Plan">{null}</Screen>;
}
