import { Screen } from '../../containers/screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
