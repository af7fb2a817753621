import { Screen } from '../../containers/screen';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
