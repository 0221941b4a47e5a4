import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, runTransaction } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { plants } from '../../db/schema/sites.ts';
import { users } from '../../db/schema/users.ts';
import { buildUpdate } from '../../db/statements.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import type { Creation } from '../../lib/idempotency.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import { publishAccountChange } from '../auth/sessionService.ts';
import { publishDeskChange } from './deskEvents.ts';
import type { CompanyChanges, NewCompany } from './schemas.ts';

/** A repeat, recognized by its `id` or else its `name`, returns the company that already exists. */
export function setUpCompany(
  { db, getNow }: ServerContext,
  managerId: string,
  { plant, ...fields }: NewCompany,
): Promise<Creation<Company>> {
  return runTransaction(db, async (tx) => {
    const { companyId } = getSingleRow(
      await tx.select().from(users).where(eq(users.id, managerId)).for('no key update'),
    );
    if (companyId !== null) {
      const company = getSingleRow(
        await tx.select().from(companies).where(eq(companies.id, companyId)),
      );
      if (company.id === fields.id || company.name === fields.name)
        return { statusCode: 200, entity: company };
      throw refuseByRule('company_exists', `Your account already belongs to ${company.name}.`);
    }

    const company = getSingleRow(
      await tx
        .insert(companies)
        .values({ ...fields, createdAt: getNow() })
        .returning(),
    );
    await tx.insert(plants).values({ ...plant, companyId: company.id });
    await tx.update(users).set({ companyId: company.id }).where(eq(users.id, managerId));
    await publishAccountChange(tx, managerId);
    await publishDeskChange(tx);
    return { statusCode: 201, entity: company };
  });
}

export function updateCompany(
  { db }: ServerContext,
  companyId: string,
  changes: CompanyChanges,
): Promise<Company> {
  return runTransaction(db, async (tx) => {
    const rows = await tx
      .update(companies)
      .set(buildUpdate(companyId, changes))
      .where(eq(companies.id, companyId))
      .returning();
    await publishDeskChange(tx);
    await publishEvents(tx, {
      event: { topic: 'company' },
      audiences: [getCompanyAudience(companyId, 'view_company')],
    });
    return getSingleRow(rows);
  });
}
