import { registerRootComponent } from 'expo';

import { createApp } from './createApp';
import { createDeviceServices } from './services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
