import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Queryable } from '../../src/db/client.ts';
import type { UserRow } from '../../src/db/schema/users.ts';
import { generateSecret } from '../../src/lib/secrets.ts';
import { insertAccount } from '../../src/modules/users/accountService.ts';

const LOGINS = z
  .array(z.object({ username: z.string(), password: z.string() }))
  .parse(JSON.parse(readFileSync(new URL('../../../dev/logins.json', import.meta.url), 'utf8')));

type SeedAccount = Pick<UserRow, 'name' | 'role' | 'companyId'> &
  Partial<Pick<UserRow, 'phone' | 'tankPermission'>>;

/** An account that `logins.json` does not list gets a random password. */
export function seedAccount(db: Queryable, account: SeedAccount, now: Date): Promise<UserRow> {
  const { name, phone, role, companyId, tankPermission = false } = account;
  const username = name.toLowerCase().replace(' ', '.');
  const password =
    LOGINS.find((login) => login.username === username)?.password ?? generateSecret();
  return insertAccount(
    db,
    { name, phone, username, password },
    { role, companyId, tankPermission },
    now,
  );
}
