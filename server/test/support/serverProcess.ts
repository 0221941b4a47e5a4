import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import packageJson from '../../package.json' with { type: 'json' };

export const COMPILED_ENTRY = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const START_ARGUMENTS = packageJson.scripts.start.split(' ').slice(1);

/** Starts a server on loopback: by default as `npm start` does, for which `npm run build` must have run. */
export async function startServerProcess(
  databaseUrl: string,
  environment = {},
  nodeArguments = START_ARGUMENTS,
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('../..', import.meta.url),
    env: {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ACCOUNT_REQUESTS_PER_MINUTE: '100000000',
      INGEST_REQUESTS_PER_MINUTE: '100000000',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  let origin: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    origin = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (origin) break;
  }
  if (!origin) throw new Error(`The server with pid=${child.pid} exited before listening`);
  child.stdout.resume();

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  return { origin, pid: child.pid!, stop };
}
