import { registerRootComponent } from 'expo';

import { catalogOptions } from './bundle/catalog-options';
import { createApp } from './src/app';
import { createBilling } from './src/device/billing';
import { createDevicePorts } from './src/device/create-device-ports';
import { preventRevealingRequests } from './src/device/picture-privacy';

const devicePorts = createDevicePorts(catalogOptions);
const ports = {
  ...devicePorts,
  pictures: preventRevealingRequests(devicePorts.pictures),
  billing: createBilling(),
};

registerRootComponent(createApp(ports));
