import { useActiveRun } from '../../state/together/active-run';
import { PlannerView } from './planner-view';
import { RunView } from './run-view';

export function TogetherScreen() {
  const run = useActiveRun();
  return run ? <RunView {...run} /> : <PlannerView />;
}
