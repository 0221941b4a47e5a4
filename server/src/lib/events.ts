import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { cachePreparedStatement, type Queryable } from '../db/client.ts';
import type { Permission } from '../modules/auth/permissionRules.ts';

export const NOTIFY_CHANNEL = 'drumway_events';

const eventTopicSchema = z
  .enum([
    'resync',
    'heartbeat',
    'account',
    'company',
    'users',
    'plants',
    'projects',
    'vehicles',
    'positions',
    'tasks',
    'trips',
    'tanks',
    'topups',
    'chat',
    'typing',
    'notifications',
    'desk',
  ])
  .meta({ id: 'EventTopic' });

/** Tells a client what to refetch. It never carries the changed data. */
export const serverEventSchema = z
  .object({ topic: eventTopicSchema, id: z.string().optional(), userName: z.string().optional() })
  .meta({ id: 'ServerEvent' });

export type ServerEvent = z.infer<typeof serverEventSchema>;
export type Audience = 'desk' | `user:${string}` | `company:${string}:${Permission}`;

export interface EventEnvelope {
  event: ServerEvent;
  audiences: Audience[];
  excludedUserId?: string;
}

export const DESK_AUDIENCE: Audience = 'desk';

export function getUserAudience(userId: string): Audience {
  return `user:${userId}`;
}

export function getCompanyAudience(companyId: string, permission: Permission): Audience {
  return `company:${companyId}:${permission}`;
}

/** An expression that publishes `envelopeJson`, for a statement that also writes. */
export function buildPublication(envelopeJson: SQLWrapper): SQL {
  return sql`pg_notify(${NOTIFY_CHANNEL}, ${envelopeJson})`;
}

/** Like `buildPublication`, for an event to the user whose id the statement reads. */
export function buildUserPublication(topic: ServerEvent['topic'], userId: SQLWrapper): SQL {
  const template: EventEnvelope = { event: { topic }, audiences: [getUserAudience('%s')] };
  return buildPublication(sql`format(${JSON.stringify(template)}, ${userId})`);
}

const getPublishStatement = cachePreparedStatement(
  'publish_events',
  sql`select ${buildPublication(sql`payload`)} from unnest(${sql.placeholder('payloads')}::text[]) as payload`,
);

/** Inside a transaction, PostgreSQL delivers the events to every server process on commit. */
export async function publishEvents(db: Queryable, ...envelopes: EventEnvelope[]): Promise<void> {
  const payloads = envelopes.map((envelope) => JSON.stringify(envelope));
  if (payloads.length > 0) await getPublishStatement(db).execute({ payloads });
}
