import { Screen } from '../../containers/screen';

export function MatchesScreen() {
  return <Screen title="Matches">{null}</Screen>;
}
