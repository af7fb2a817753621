import { Screen } from '../../containers/screen';

export function CookModeScreen() {
  return <Screen title="CookMode">{null}</Screen>;
}
