import { registerRootComponent } from 'expo';

import { catalogOptions } from './bundle/catalog-options';
import { createApp } from './src/app';
import { createDevicePorts } from './src/device/create-device-ports';

registerRootComponent(createApp(createDevicePorts(catalogOptions)));
