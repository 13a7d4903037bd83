import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createBrowserDevice } from './src/device/browser/createBrowserDevice';
import { installOfflineApp } from './src/device/browser/offlineApp';

installOfflineApp();
registerRootComponent(createApp(createBrowserDevice()));
