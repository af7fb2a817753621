import { bundledCatalog } from '../bundle/bundled-catalog';
import { createCatalogServer } from '../src/device/catalog-server';
import { createDevicePorts } from '../src/device/create-device-ports';
import type { AlertPermission, AlertsPort } from '../src/ports/alerts';
import type { CatalogServerPort } from '../src/ports/catalog';
import type { Ports } from '../src/ports/ports';
import { createFakeBilling } from './billing/fake-billing';
import type { ScenarioStore } from './scenario/scenario-store';

/** `npm run dev` sets the variable. The browser tests serve app and catalog from one origin. */
const SERVER_ORIGIN = process.env.EXPO_PUBLIC_DEV_CATALOG_ORIGIN ?? window.location.origin;

function createScenarioCatalogServer(scenario: ScenarioStore): CatalogServerPort {
  return {
    async downloadFile(fileName, etag) {
      const { isOffline, isCatalogFailing } = scenario.getState();
      if (isOffline) return { status: 'failed', reason: 'unreachable' };
      const directory = isCatalogFailing ? 'failing-catalog' : 'catalog';
      return createCatalogServer(`${SERVER_ORIGIN}/${directory}/`).downloadFile(fileName, etag);
    },
  };
}

function createScenarioAlerts(scenario: ScenarioStore, browserAlerts: AlertsPort): AlertsPort {
  async function resolvePermission(getBrowserPermission: () => Promise<AlertPermission>) {
    const { alertPermission } = scenario.getState();
    return alertPermission === 'browser' ? getBrowserPermission() : alertPermission;
  }

  return {
    ...browserAlerts,
    getPermission: () => resolvePermission(browserAlerts.getPermission),
    requestPermission: () => resolvePermission(browserAlerts.requestPermission),
    replaceSchedule: (alerts) =>
      browserAlerts.replaceSchedule(scenario.getState().alertPermission === 'off' ? [] : alerts),
  };
}

/** The browser's real adapters, with fakes where the scenario panel needs control. */
export function createDevPorts(scenario: ScenarioStore): Ports {
  const devicePorts = createDevicePorts({
    catalogUrl: `${SERVER_ORIGIN}/catalog/`,
    bundledCatalog,
    bundledPictures: {},
  });
  return {
    ...devicePorts,
    network: { isOnline: async () => !scenario.getState().isOffline },
    catalogServer: createScenarioCatalogServer(scenario),
    // The dev app has no service worker that could read downloaded pictures.
    pictures: { ...devicePorts.pictures, downloadMissing: async () => {} },
    billing: createFakeBilling(scenario),
    alerts: createScenarioAlerts(scenario, devicePorts.alerts),
  };
}
