import { Screen } from '../../containers/screen';

export function PantryScreen() {
  return <Screen title="Pantry">{null}</Screen>;
}
