import { registerRootComponent } from 'expo';

import { createApp } from '@/bootstrap/createApp';
import { createDeviceServices } from '@/bootstrap/deviceServices';

registerRootComponent(createApp(createDeviceServices()));
