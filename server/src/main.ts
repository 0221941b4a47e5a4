import { buildApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { loadConfig } from './config.ts';
import { serveApp } from './serve.ts';

await runCommand(async () => serveApp(await buildApp({ config: loadConfig(process.env) })));
