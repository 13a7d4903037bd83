import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createNativeDevice } from './src/device/native/createNativeDevice';

registerRootComponent(createApp(createNativeDevice()));
