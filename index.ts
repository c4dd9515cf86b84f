import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/bootstrap/createRootComponent';
import { createAppDependencies } from '@/services/createAppDependencies';

registerRootComponent(createRootComponent(createAppDependencies()));
