import { buildApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { loadConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { serveApp } from '../src/serve.ts';
import { createDatabase, hasDatabase } from './databases.ts';
import { registerDeskEcho } from './deskEcho.ts';
import { allowPreviewOrigin } from './previewAccess.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { registerFleetSimulator } from './simulator/fleetSimulator.ts';
import { registerSensorSimulator } from './simulator/sensorSimulator.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  if (!(await hasDatabase(config.DATABASE_URL))) await createDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const app = await buildApp({ config, registerFirst: allowPreviewOrigin });
  await seedDatabase(app.context);
  await registerDeskEcho(app);
  await registerFleetSimulator(app);
  await registerSensorSimulator(app);
  await serveApp(app);
  console.log(`The API is ready on port ${config.PORT}.`);
});
