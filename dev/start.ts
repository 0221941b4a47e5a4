import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { getDevelopmentDatabaseUrl } from './databaseUrl';

const CONNECT_TIMEOUT_MS = 5_000;

const ports = {
  API_PORT: Number(process.env.API_PORT ?? 3000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

function isListening(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    socket.on('connect', () => {
      resolve(true);
      socket.destroy();
    });
    socket.on('timeout', () => socket.destroy());
    socket.on('error', () => resolve(false));
    socket.on('close', () => resolve(false));
  });
}

/** Returns the first reason why the processes cannot start. */
async function findStartupProblem(): Promise<string | undefined> {
  if (!existsSync('server/node_modules')) {
    return 'The server’s packages are not installed. Run: npm ci --prefix server';
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening('localhost', port)) {
      return `Port ${port} is in use. Stop the program that uses it, or set ${name}.`;
    }
  }
  // A host is absent from the address of a Unix socket; the server reports that failure itself.
  const { hostname, port } = getDevelopmentDatabaseUrl();
  const databasePort = Number(port || 5432);
  if (hostname && !(await isListening(hostname.replace(/^\[|\]$/g, ''), databasePort))) {
    return `PostgreSQL is not reachable at ${hostname}:${databasePort}. Start it, or set DATABASE_URL.`;
  }
  return undefined;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}

async function startProcesses(): Promise<void> {
  const problem = await findStartupProblem();
  if (problem) throw new Error(problem);

  const getApiUrl = (host: string): string =>
    process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${ports.API_PORT}`;
  const phoneApiUrl = getApiUrl(getLanAddress());
  console.log(
    [
      `API      ${phoneApiUrl}`,
      `Metro    http://${getLanAddress()}:${ports.METRO_PORT} (for a phone)`,
      `Preview  http://localhost:${ports.PREVIEW_PORT} (for a browser)`,
      'Logins   dev/logins.json',
    ].join('\n'),
  );

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'npm run --silent dev --prefix server',
        env: { PORT: ports.API_PORT },
      },
      {
        name: 'metro',
        command: `expo start --offline --port ${ports.METRO_PORT}`,
        env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
        // Only this process owns the terminal, for its QR code and key commands.
        raw: true,
      },
      {
        name: 'preview',
        command: `expo start --offline --port ${ports.PREVIEW_PORT} dev`,
        env: { EXPO_PUBLIC_API_URL: getApiUrl('localhost') },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  // The process that failed has printed the cause.
  await result.catch(() => (process.exitCode = 1));
}

startProcesses().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
