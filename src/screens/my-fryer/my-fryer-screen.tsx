import { Screen } from '../../containers/screen';

export function MyFryerScreen() {
  return <Screen title="MyFryer">{null}</Screen>;
}
