import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@presentation/bootstrap/create-app';

import { keepCoveredScreensLaidOut } from './browser/keep-covered-screens-laid-out';
import { createDevEnvironment } from './create-dev-environment';
import { createDevRoot } from './create-dev-root';

if (Platform.OS === 'web') keepCoveredScreensLaidOut();

const environment = createDevEnvironment();
registerRootComponent(createDevRoot(createApp(environment.services), environment));
