import { Screen } from '../../containers/screen';

export function TogetherScreen() {
  return <Screen title="Together">{null}</Screen>;
}
