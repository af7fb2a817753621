import { Screen } from '../../containers/screen';

export function RecipeScreen() {
  return <Screen title="Recipe">{null}</Screen>;
}
