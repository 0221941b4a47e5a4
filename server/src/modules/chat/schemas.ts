import { z } from 'zod';
import { CONVERSATION_STATUSES, MESSAGE_KINDS } from '../../db/schema/chat.ts';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import { photoUploadSchema } from '../../lib/photos.ts';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../../lib/schemas.ts';
import { roleSchema } from '../auth/schemas.ts';
import { recordCardSchema, recordReferenceSchema, referenceTypeSchema } from './recordSchemas.ts';

export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_SEQUENCE = 2 ** 31 - 1;

const sequenceSchema = createIntegerSchema(0, MAX_SEQUENCE);
const sequenceParameterSchema = z.coerce.number().pipe(sequenceSchema);

export const personSchema = z.object({ id: z.string(), name: z.string() });
export const conversationStatusSchema = z
  .enum(CONVERSATION_STATUSES)
  .meta({ id: 'ConversationStatus' });

export const conversationQuerySchema = z.object({
  companyId: idSchema.optional().describe('The desk names the conversation with it'),
});

export const messagePreviewSchema = z
  .object({
    id: z.string(),
    sequence: z.number(),
    userId: z.string(),
    userName: z.string(),
    fromDesk: z.boolean(),
    isPrivate: z.boolean(),
    isRemoved: z.boolean(),
    text: z.string().describe('The beginning of the text'),
    hasPhoto: z.boolean(),
    referenceType: referenceTypeSchema.nullable(),
    at: z.date(),
  })
  .meta({ id: 'MessagePreview' });

export const serviceMessageSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    sequence: z.number(),
    kind: z.enum(MESSAGE_KINDS).meta({ id: 'MessageKind' }),
    fromDesk: z.boolean(),
    userId: z.string(),
    userName: z.string(),
    userRole: roleSchema,
    text: z.string().describe('Empty when there is none; the comment of a rating'),
    photoUrl: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    photoSize: z.object({ width: z.number(), height: z.number() }).nullable(),
    at: z.date(),
    read: z.boolean().describe('Someone on the other side has read it'),
    isPrivate: z.boolean(),
    isRemoved: z.boolean(),
    replyToId: z.string().nullable(),
    replyTo: messagePreviewSchema.nullable(),
    reference: recordCardSchema.nullable(),
    targetId: z
      .string()
      .nullable()
      .describe('The message that a removal erased, or the resolution that a rating scores'),
    assignee: personSchema.nullable().describe('The new owner, on an assignment'),
    rating: z.number().nullable(),
  })
  .meta({ id: 'ServiceMessage' });

export const messagePageSchema = z
  .object({
    items: z.array(serviceMessageSchema),
    hasMore: z.boolean().describe('Newer entries exist with `since`, older ones without it'),
  })
  .meta({ id: 'MessagePage' });

export const messagePageQuerySchema = conversationQuerySchema
  .extend({
    since: sequenceParameterSchema.optional(),
    before: sequenceParameterSchema.optional(),
    limit: pageQuerySchema.shape.limit,
  })
  .refine(({ since, before }) => since === undefined || before === undefined, {
    path: ['before'],
    error: 'Use either since or before.',
  });

/** Multipart fields arrive as text. What is not JSON is left for the field's schema to refuse. */
function parseJsonField(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

/** Form encoders send every line break as CRLF. */
function normalizeLineBreaks(value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value;
}

export const newMessageSchema = z
  .object({
    id: idSchema.optional(),
    text: z.preprocess(normalizeLineBreaks, createTextSchema(MAX_MESSAGE_LENGTH)).optional(),
    photo: photoUploadSchema.optional(),
    replyToId: idSchema.nullish(),
    reference: z.preprocess(parseJsonField, recordReferenceSchema).nullish(),
    isPrivate: z.preprocess(parseJsonField, z.boolean()).optional(),
  })
  .refine(({ text, photo, reference }) => Boolean(text || photo || reference), {
    path: ['text'],
    error: 'Write a message, or attach a photo or a record.',
  })
  .meta({ id: 'NewMessage' });

export const searchQuerySchema = pageQuerySchema.extend({
  ...conversationQuerySchema.shape,
  query: createRequiredTextSchema(200),
});

const searchResultSchema = serviceMessageSchema
  .extend({ companyName: z.string() })
  .meta({ id: 'MessageSearchResult' });

export const searchPageSchema = createPageSchema(searchResultSchema);

const deskAvailabilitySchema = z
  .object({
    isOnline: z.boolean(),
    typicalReplySeconds: z.number().nullable().describe('The median of recent replies'),
    nextOpeningAt: z.date().nullable().describe('Null during opening hours, or when none are set'),
  })
  .meta({ id: 'DeskAvailability' });

export const conversationSchema = z
  .object({
    companyId: z.string(),
    companyName: z.string(),
    status: conversationStatusSchema,
    lastSequence: z.number().describe('The newest entry that this account can see; 0 when none'),
    unreadCount: z.number(),
    readSequence: z.number().describe('The read cursor of this account'),
    peerReadSequence: z
      .number()
      .describe('The other side has read this side’s messages up to here'),
    assignee: personSchema.nullable().describe('Null for a customer'),
    unratedResolutionId: z
      .string()
      .nullable()
      .describe('The current resolution, until it is rated'),
    desk: deskAvailabilitySchema,
  })
  .meta({ id: 'Conversation' });

export const readCursorSchema = z.object({ sequence: sequenceSchema }).meta({ id: 'ReadCursor' });

export const assignmentSchema = z
  .object({ assigneeId: idSchema.nullable() })
  .meta({ id: 'Assignment' });

export const resolutionQuerySchema = conversationQuerySchema.extend({
  seenSequence: sequenceParameterSchema
    .optional()
    .describe('Refuses with `unseen_messages` if the customer wrote after this entry'),
});

export const newRatingSchema = z
  .object({
    id: idSchema.optional(),
    resolutionId: idSchema,
    rating: createIntegerSchema(1, 5),
    comment: createTextSchema(1_000).optional(),
  })
  .meta({ id: 'NewRating' });

export type MessagePreview = z.infer<typeof messagePreviewSchema>;
export type ServiceMessage = z.infer<typeof serviceMessageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type MessageSearchResult = z.infer<typeof searchResultSchema>;
export type DeskAvailability = z.infer<typeof deskAvailabilitySchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type NewRating = z.infer<typeof newRatingSchema>;
