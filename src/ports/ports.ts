import type { AlarmPort, AlertsPort } from './alerts';
import type { BillingPort } from './billing';
import type {
  BundledCatalogPort,
  CatalogCachePort,
  CatalogServerPort,
  PicturesPort,
} from './catalog';
import type { FilesPort } from './files';
import type { SpeechPort, SpeechRecognitionPort, WakeLockPort } from './hands-free';
import type { SharePort } from './share';
import type { StoragePort } from './storage';
import type { NetworkPort, SystemPort } from './system';

/** Everything outside the app. An entry point or a test supplies the implementations. */
export type Ports = {
  system: SystemPort;
  network: NetworkPort;
  storage: StoragePort;
  bundledCatalog: BundledCatalogPort;
  /** null when the build has no catalog URL. */
  catalogServer: CatalogServerPort | null;
  catalogCache: CatalogCachePort;
  pictures: PicturesPort;
  /** null where the platform has no store, as in a browser. */
  billing: BillingPort | null;
  alerts: AlertsPort;
  alarm: AlarmPort;
  share: SharePort;
  files: FilesPort;
  wakeLock: WakeLockPort;
  speech: SpeechPort;
  /** null where recognition would send audio to a server. */
  speechRecognition: SpeechRecognitionPort | null;
};
