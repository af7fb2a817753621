import type { BundledCatalogPort } from '../ports/catalog';
import { createAlarm } from './alarm';
import { createAlerts } from './alerts';
import { createCatalogCache } from './catalog-cache';
import { createCatalogServer } from './catalog-server';
import { createFiles } from './files';
import { createPictures } from './pictures';
import { createShare } from './share';
import { createSpeech } from './speech';
import { createSpeechRecognition } from './speech-recognition';
import { createStorage } from './storage';
import { createNetwork, createSystem } from './system';
import { createWakeLock } from './wake-lock';

type DeviceOptions = {
  /** The absolute URL of the catalog directory. null runs on the bundled catalog alone. */
  catalogUrl: string | null;
  bundledCatalog: BundledCatalogPort;
  bundledPictures: Record<string, number>;
};

/** The real adapters that both entry points share. */
export function createDevicePorts({ catalogUrl, bundledCatalog, bundledPictures }: DeviceOptions) {
  const system = createSystem();
  return {
    system,
    network: createNetwork(),
    storage: createStorage(),
    bundledCatalog,
    catalogServer: catalogUrl === null ? null : createCatalogServer(catalogUrl),
    catalogCache: createCatalogCache(),
    pictures: createPictures(catalogUrl, bundledPictures),
    alerts: createAlerts(),
    alarm: createAlarm(),
    share: createShare(),
    files: createFiles(),
    wakeLock: createWakeLock(system),
    speech: createSpeech(),
    speechRecognition: createSpeechRecognition(),
  };
}
