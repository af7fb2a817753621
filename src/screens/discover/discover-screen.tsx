import { Screen } from '../../containers/screen';

export function DiscoverScreen() {
  return <Screen title="Discover">{null}</Screen>;
}
