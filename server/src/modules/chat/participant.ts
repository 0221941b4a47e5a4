import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { cachePreparedQuery } from '../../db/client.ts';
import { serviceMessages } from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { refuseInput, refuseUnknown, requireFound } from '../../lib/refusal.ts';
import { getActor } from '../../plugins/authentication.ts';

/** An account on one side of one company's conversation. */
export interface Participant {
  companyId: string;
  companyName: string;
  userId: string;
  userName: string;
  isDesk: boolean;
}

export type ConversationScope = Pick<Participant, 'isDesk' | 'companyId'>;

/** `companyId` is undefined when the desk reads across all conversations. */
export type ReadScope = { isDesk: true; companyId?: string } | ConversationScope;

type ChatRequest = FastifyRequest<{ Querystring: { companyId?: string } }>;

const getCompanyQuery = cachePreparedQuery((db) =>
  db
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(eq(companies.id, sql.placeholder('companyId')))
    .prepare('find_company'),
);

/** A customer's conversation comes from the token, and the desk's from the query's `companyId`. */
export function getConversationScope(request: ChatRequest): ConversationScope {
  const { user, company } = getActor(request);
  const companyId = request.query.companyId ?? company?.id;
  if (companyId === undefined) throw refuseInput('companyId', 'Choose a customer.');

  const isDesk = user.role === 'desk';
  if (!isDesk && company?.id !== companyId) throw refuseUnknown('conversation');
  return { companyId, isDesk };
}

/** Also refuses the desk a company that does not exist. */
export async function resolveParticipant(request: ChatRequest): Promise<Participant> {
  const { db } = request.server.context;
  const { companyId, isDesk } = getConversationScope(request);
  const { user, company: ownCompany } = getActor(request);
  const company =
    ownCompany ?? requireFound(await getCompanyQuery(db).execute({ companyId }), 'customer');
  return { companyId, companyName: company.name, userId: user.id, userName: user.name, isDesk };
}

/** Like `resolveParticipant`, for routes in which the desk may omit `companyId`. */
export async function resolveReadScope(request: ChatRequest): Promise<ReadScope> {
  const isDesk = getActor(request).user.role === 'desk';
  return isDesk && request.query.companyId === undefined ? { isDesk } : resolveParticipant(request);
}

/** A `ReadScope`, or its placeholders in a prepared query. */
type ScopeValues = ReadScope | Record<keyof ReadScope, SQLWrapper>;

/** Every read of the log on behalf of an account applies these conditions. They keep notes private. */
export function getVisibilityConditions({ companyId, isDesk }: ScopeValues): SQL[] {
  const isReadable = sql`(${isDesk} or not ${serviceMessages.isPrivate})`;
  return companyId === undefined
    ? [isReadable]
    : [isReadable, eq(serviceMessages.companyId, companyId)];
}
