import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ingestKeys } from '../../src/db/schema/companies.ts';
import { generateSecret, hashSecret } from '../../src/lib/secrets.ts';
import { SAMPLE_COMPANY_ID as companyId } from '../seed/sampleCompany.ts';

export type PostToIngest = (path: string, body: object) => Promise<void>;

/** Posts to the real ingest routes. A key is stored only as a hash, so each start replaces it. */
export async function createIngestClient(
  app: FastifyInstance,
  keyName: string,
): Promise<PostToIngest> {
  const { db, getNow } = app.context;
  const ingestKey = generateSecret();
  await db
    .delete(ingestKeys)
    .where(and(eq(ingestKeys.companyId, companyId), eq(ingestKeys.name, keyName)));
  await db
    .insert(ingestKeys)
    .values({ companyId, name: keyName, keyHash: hashSecret(ingestKey), createdAt: getNow() });

  return async (url, body) => {
    const headers = { authorization: `Bearer ${ingestKey}` };
    const response = await app.inject({ method: 'POST', url, headers, body });
    if (response.statusCode !== 200) {
      throw new Error(
        `POST ${url} returned statusCode=${response.statusCode} body=${response.body}`,
      );
    }
  };
}
