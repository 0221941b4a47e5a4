import { loadConfig } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  await migrateDatabase(loadConfig(process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
