import { registerRootComponent } from 'expo';

import { createApp } from '@presentation/bootstrap/create-app';

import { createDevEnvironment } from './create-dev-environment';
import { createDevRoot } from './create-dev-root';

const environment = createDevEnvironment();
registerRootComponent(createDevRoot(createApp(environment.services), environment));
