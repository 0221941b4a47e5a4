import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { loadConfig } from '../config.ts';
import { openDatabase } from '../db/client.ts';
import { requireMigratedDatabase } from '../db/migrate.ts';
import {
  DESK_GRANTS,
  FIRST_MANAGER_GRANTS,
  insertAccount,
} from '../modules/users/accountService.ts';
import { newAccountSchema } from '../modules/users/schemas.ts';
import { runCommand } from './runCommand.ts';

const roleSchema = z.enum(['desk', 'manager'], '--role must be desk or manager');

await runCommand(async () => {
  const { values } = parseArgs({
    options: { role: { type: 'string' }, username: { type: 'string' }, name: { type: 'string' } },
  });
  const role = roleSchema.parse(values.role);
  const config = loadConfig(process.env);

  if (process.stdin.isTTY) console.error('Type the password, then press Enter and Ctrl-D.');
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  const account = newAccountSchema.parse({ ...values, password });

  const db = openDatabase(config);
  await requireMigratedDatabase(db);
  const user = await insertAccount(
    db,
    account,
    role === 'desk' ? DESK_GRANTS : FIRST_MANAGER_GRANTS,
    new Date(),
  );
  await db.$client.end();
  console.log(`Created the ${role} account ${user.username}.`);
});
