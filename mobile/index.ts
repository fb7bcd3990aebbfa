import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App.tsx';
import { createPlatformServices } from './platform/index.ts';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
