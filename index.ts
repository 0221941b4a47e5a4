import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { nativeDependencies } from './src/adapters/nativeDependencies';
import { createServices } from './src/services/createServices';

// At module scope, because a background task runs this file without mounting a component.
const services = createServices(nativeDependencies);

registerRootComponent(() => createElement(App, { dependencies: nativeDependencies, services }));
