import { buildApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { loadConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { serveApp } from '../src/serve.ts';
import { createDatabase, dropDatabase } from './databases.ts';
import { allowPreviewOrigin } from './previewAccess.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  if (!new URL(config.DATABASE_URL).pathname.includes('e2e')) {
    throw new Error(
      'This entry point erases its database, so the name in DATABASE_URL must contain "e2e"',
    );
  }
  await dropDatabase(config.DATABASE_URL);
  await createDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  await serveApp(await buildApp({ config, registerFirst: allowPreviewOrigin }));
});
