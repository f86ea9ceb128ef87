import { registerRootComponent } from 'expo';

import { createApp } from './src/app/createApp';
import { createNativeServices } from './src/native/createNativeServices';

registerRootComponent(createApp(createNativeServices()).App);
