import { Screen } from '../../containers/screen';

export function TimerScreen() {
  return <Screen title="Timer">{null}</Screen>;
}
