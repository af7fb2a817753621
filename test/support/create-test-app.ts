import { createAppContext } from '../../src/state/app-context';
import { readBuiltCatalog } from './built-catalog';
import { createFakePorts } from './fake-ports';
import { serializeStores } from './serialize-stores';

export function seedStores(ports, stores) {
  for (const [key, text] of serializeStores(stores)) ports.storage.write(key, text);
}

/** An app context with a ready catalog. A restart is a second app over the same `ports`. */
export function createTestApp({
  ports = createFakePorts(),
  stores = {},
  catalog = readBuiltCatalog(),
} = {}) {
  seedStores(ports, stores);
  const app = createAppContext(ports);
  app.stores.catalog.setState({ status: 'ready', catalog });
  return app;
}

export function getToastMessage(app) {
  return app.stores.toast.getState().current?.message;
}
