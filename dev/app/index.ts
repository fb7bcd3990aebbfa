import { App } from '@cuadre/mobile/App.tsx';
import { createPlatformServices } from '@cuadre/mobile/platform/index.ts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createLocalBilling } from './local-billing.ts';
import { startLocalCrashReporter } from './local-crash-reporter.ts';

const platformServices = createPlatformServices();
const services = {
  ...platformServices,
  billing: createLocalBilling(platformServices.storage),
  crashReporter: startLocalCrashReporter(),
};

registerRootComponent(() => createElement(App, { services }));
