import { Screen } from '../../containers/screen';

export function PlanPickerScreen() {
  return <Screen title="PlanPicker">{null}</Screen>;
}
