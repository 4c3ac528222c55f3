import { registerRootComponent } from 'expo';

import { createApp } from '@presentation/bootstrap/create-app';
import { createProductionServices } from '@presentation/bootstrap/create-production-services';

registerRootComponent(createApp(createProductionServices()));
