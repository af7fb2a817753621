import { Screen } from '../../containers/screen';

export function ShoppingListScreen() {
  return <Screen title="ShoppingList">{null}</Screen>;
}
