import { Screen } from '../../containers/screen';

export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
