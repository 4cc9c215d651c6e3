import { registerRootComponent } from 'expo';

import { startApp } from './appInstance';
import { DevRoot } from './DevRoot';

void startApp();
registerRootComponent(DevRoot);
