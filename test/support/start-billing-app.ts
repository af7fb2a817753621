import { startLeaseMonitor } from '../../src/state/entitlement/lease-monitor';
import { startPurchaseSync } from '../../src/state/entitlement/purchase-sync';
import { createTestApp } from './create-test-app';
import { createFakePorts } from './fake-ports';

/** Launches an app and waits for its first check. Requires Jest's fake timers. */
export async function startBillingApp(scenarioChanges = {}, ports = createFakePorts()) {
  const { scenario } = ports.billing;
  scenario.setState(scenarioChanges);
  ports.network.isOnline = async () => !scenario.getState().isOffline;
  const app = createTestApp({ ports });
  startLeaseMonitor(app);
  startPurchaseSync(app);
  await jest.advanceTimersByTimeAsync(0);
  return { app, scenario };
}

export async function returnToForeground(app) {
  app.ports.system.emitForeground();
  await jest.advanceTimersByTimeAsync(0);
}
