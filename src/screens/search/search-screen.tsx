import { Screen } from '../../containers/screen';

export function SearchScreen() {
  return <Screen title="Search">{null}</Screen>;
}
