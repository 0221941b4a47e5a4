import { buildApp } from '../src/app.ts';
import { runCommand } from '../src/cli/runCommand.ts';
import { loadConfig } from '../src/config.ts';
import { serveApp } from '../src/serve.ts';
import { resetTestDatabase } from './databases.ts';
import { allowPreviewOrigin } from './previewAccess.ts';

await runCommand(async () => {
  const config = loadConfig(process.env);
  await resetTestDatabase(config.DATABASE_URL);
  await serveApp(await buildApp({ config, registerFirst: allowPreviewOrigin }));
});
