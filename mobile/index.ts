import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './App.tsx';
import { registerServiceWorker } from './platform/browser/service-worker.ts';
import { createPlatformServices } from './platform/index.ts';

const services = createPlatformServices();
if (Platform.OS === 'web') registerServiceWorker();

registerRootComponent(() => createElement(App, { services }));
