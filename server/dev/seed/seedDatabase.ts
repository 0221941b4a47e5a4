import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.ts';
import { runTransaction } from '../../src/db/client.ts';
import { companies } from '../../src/db/schema/companies.ts';
import { DESK_GRANTS, FIRST_MANAGER_GRANTS } from '../../src/modules/users/accountService.ts';
import { seedAccount } from './accounts.ts';
import { seedChat } from './chat/seedChat.ts';
import { seedDispatch } from './dispatch/seedDispatch.ts';
import { seedTanks } from './sampleTanks.ts';
import { SAMPLE_COMPANY_ID, seedSampleCompany } from './sampleCompany.ts';
import { seedTopUps } from './topUps.ts';

/** Runs at every start. Each step adds only what the database lacks. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  await seedAccounts(context);
  await seedDispatch(context);
  await seedTopUps(context);
  await seedChat(context);
  await seedTanks(context);
}

async function seedAccounts({ db, getNow }: ServerContext): Promise<void> {
  if ((await db.$count(companies, eq(companies.id, SAMPLE_COMPANY_ID))) > 0) return;
  const now = getNow();
  await runTransaction(db, async (tx) => {
    await seedSampleCompany(tx, now);
    await seedAccount(tx, { ...DESK_GRANTS, name: 'Nadia Okafor' }, now);
    await seedAccount(tx, { ...FIRST_MANAGER_GRANTS, name: 'Alex Moreau' }, now);
  });
}
