import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { companyPrices, pricingSettings } from '../../db/schema/topups.ts';
import { DESK_AUDIENCE, getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { requireFound } from '../../lib/refusal.ts';
import { CURRENCY_CODES, type CompanyPrice, type Currency, type Pricing } from './schemas.ts';

const INITIAL_PRICING: Pricing = {
  currency: 'USD',
  paymentInstructions: '',
  defaultPackagePrice: null,
};

export function listCurrencies(): Currency[] {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  // The name of a superseded currency holds its years of use, as in "Angolan Kwanza (1977–1991)".
  return CURRENCY_CODES.map((code) => ({ code, name: currencyNames.of(code) ?? code })).filter(
    ({ name }) => !/\d{4}/.test(name),
  );
}

export async function getPricing(db: Queryable): Promise<Pricing> {
  const [pricing] = await db.select().from(pricingSettings);
  return pricing ?? INITIAL_PRICING;
}

export function savePricing(db: Database, pricing: Pricing): Promise<Pricing> {
  return runTransaction(db, async (tx) => {
    await tx
      .insert(pricingSettings)
      .values(pricing)
      .onConflictDoUpdate({ target: pricingSettings.id, set: pricing });
    await publishEvents(tx, { event: { topic: 'topups' }, audiences: [DESK_AUDIENCE] });
    return pricing;
  });
}

export async function getCompanyPrice(db: Queryable, companyId: string): Promise<CompanyPrice> {
  const rows = await db
    .select({ id: companies.id, name: companies.name, packagePrice: companyPrices.packagePrice })
    .from(companies)
    .leftJoin(companyPrices, eq(companyPrices.companyId, companies.id))
    .where(eq(companies.id, companyId));
  const { currency, defaultPackagePrice } = await getPricing(db);
  return { ...requireFound(rows, 'customer'), currency, defaultPackagePrice };
}

/** `packagePrice=null` returns the company to the default price. */
export function setCompanyPrice(
  db: Database,
  companyId: string,
  packagePrice: number | null,
): Promise<CompanyPrice> {
  return runTransaction(db, async (tx) => {
    const previousPrice = await getCompanyPrice(tx, companyId);
    if (packagePrice === null) {
      await tx.delete(companyPrices).where(eq(companyPrices.companyId, companyId));
    } else {
      await tx
        .insert(companyPrices)
        .values({ companyId, packagePrice })
        .onConflictDoUpdate({ target: companyPrices.companyId, set: { packagePrice } });
    }
    await publishEvents(tx, {
      event: { topic: 'topups' },
      audiences: [DESK_AUDIENCE, getCompanyAudience(companyId, 'top_up')],
    });
    return { ...previousPrice, packagePrice };
  });
}
