import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { createBrowserDevice } from '../src/device/browser/createBrowserDevice';
import { devSlots } from './app/devSlots';

const serverAddress = `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerRootComponent(createApp(createBrowserDevice({ serverAddress }), devSlots));
