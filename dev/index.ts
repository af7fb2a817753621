import { registerRootComponent } from 'expo';

import { createApp } from '../src/app';
import { createDevPorts } from './create-dev-ports';
import { addScenarioPanel } from './scenario/scenario-panel';
import { createScenarioStore } from './scenario/scenario-store';

const scenarioStore = createScenarioStore();

registerRootComponent(addScenarioPanel(createApp(createDevPorts(scenarioStore)), scenarioStore));
