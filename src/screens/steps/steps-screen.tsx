import { Screen } from '../../containers/screen';

export function StepsScreen() {
  return <Screen title="Steps">{null}</Screen>;
}
