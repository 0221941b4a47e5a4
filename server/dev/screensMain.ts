import { z } from 'zod';
import { buildApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { loadConfig } from '../src/config.ts';
import { serveApp } from '../src/serve.ts';
import { resetTestDatabase } from './databases.ts';
import { allowPreviewOrigin } from './previewAccess.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { createFleetSimulator } from './simulator/fleetSimulator.ts';

// Serves the sample data with the clock stopped at FIXED_TIME, so that every run shows the same screens.
await runCommand(async () => {
  const config = loadConfig(process.env);
  const now = z.coerce.date().parse(process.env.FIXED_TIME);
  await resetTestDatabase(config.DATABASE_URL);

  const app = await buildApp({ config, getNow: () => now, registerFirst: allowPreviewOrigin });
  await seedDatabase(app.context);
  const simulateFleet = await createFleetSimulator(app);
  await simulateFleet();
  await serveApp(app);
});
