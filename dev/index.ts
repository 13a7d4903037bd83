import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { createNativeDevice } from '../src/device/native/createNativeDevice';
import { devSlots } from './app/devSlots';

registerRootComponent(createApp(createNativeDevice(), devSlots));
