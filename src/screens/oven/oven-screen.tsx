import { Screen } from '../../containers/screen';

export function OvenScreen() {
  return <Screen title="Oven">{null}</Screen>;
}
