import { registerRootComponent } from 'expo';

import { catalogOptions } from './bundle/catalog-options';
import { createApp } from './src/app';
import { createBilling } from './src/device/billing';
import { createDevicePorts } from './src/device/create-device-ports';

const ports = { ...createDevicePorts(catalogOptions), billing: createBilling() };

registerRootComponent(createApp(ports));
