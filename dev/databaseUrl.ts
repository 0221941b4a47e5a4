import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

/** Returns DATABASE_URL, or the default of the server's development entry point. */
export function getDevelopmentDatabaseUrl(): URL {
  const envFile = readFileSync(path.join(__dirname, '../server/dev/development.env'), 'utf8');
  const { DATABASE_URL = '' } = { ...parseEnv(envFile), ...process.env };
  if (!URL.canParse(DATABASE_URL)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database');
  }
  return new URL(DATABASE_URL);
}
