import { writeFile } from 'node:fs/promises';
import { buildApp } from '../app.ts';
import { loadConfig } from '../config.ts';

// The pool connects on its first query, and describing the routes runs none.
const config = loadConfig({ DATABASE_URL: 'postgres://127.0.0.1/unused', LOG_LEVEL: 'silent' });
const app = await buildApp({ config });
await app.ready();
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
