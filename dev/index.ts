import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@presentation/bootstrap/create-app';

import { applyBrowserStyles } from './browser/apply-browser-styles';
import { createDevEnvironment } from './create-dev-environment';
import { createDevRoot } from './create-dev-root';

if (Platform.OS === 'web') applyBrowserStyles();

const environment = createDevEnvironment();
registerRootComponent(createDevRoot(createApp(environment.services), environment));
