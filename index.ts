import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { nativeDependencies } from './src/adapters/nativeDependencies';
import { defineLocationTask } from './src/adapters/nativeLocation';
import { defineNotificationTask } from './src/adapters/push/notificationTask';
import { createServices } from './src/services/createServices';

// At module scope, because a background task runs this file without mounting a component.
const services = createServices(nativeDependencies);

defineNotificationTask(async () => {
  const session = await services.sessionManager.restore();
  await Promise.all([session?.push.receive(), session?.outbox.flush()]);
});

defineLocationTask(services.receiveFixes);

registerRootComponent(() => createElement(App, { dependencies: nativeDependencies, services }));
