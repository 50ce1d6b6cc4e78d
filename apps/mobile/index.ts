import './src/configure-zod';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepAppOffline } from './src/device/keep-app-offline';

registerRootComponent(App);
keepAppOffline();
