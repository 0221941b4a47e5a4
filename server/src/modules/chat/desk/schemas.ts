import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../lib/pagination.ts';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  searchSchema,
} from '../../../lib/schemas.ts';
import { userSchema } from '../../auth/schemas.ts';
import { timeZoneSchema } from '../../companies/schemas.ts';
import {
  conversationStatusSchema,
  MAX_MESSAGE_LENGTH,
  messagePreviewSchema,
  personSchema,
} from '../schemas.ts';

const inboxFilterSchema = z
  .enum(['open', 'mine', 'unassigned', 'resolved', 'waiting'])
  .meta({ id: 'InboxFilter' });

export const deskListQuerySchema = pageQuerySchema.extend({ search: searchSchema });

export const inboxQuerySchema = deskListQuerySchema.extend({
  filter: inboxFilterSchema.optional().describe('Without it, every conversation is listed'),
});

const inboxItemSchema = z
  .object({
    companyId: z.string(),
    companyName: z.string(),
    status: conversationStatusSchema,
    assignee: personSchema.nullable(),
    waitingSince: z.date().nullable(),
    lastActivityAt: z.date(),
    lastMessage: messagePreviewSchema.nullable(),
    unreadCount: z.number(),
    hasSubmittedTopUp: z.boolean(),
  })
  .meta({ id: 'InboxItem' });

export const inboxPageSchema = createPageSchema(inboxItemSchema);

export const deskOverviewSchema = z
  .object({
    conversationCounts: z.record(inboxFilterSchema, z.number()),
    submittedTopUpCount: z.number(),
    customerCount: z.number().describe('Companies, and first managers who have not set one up'),
  })
  .meta({ id: 'DeskOverview' });

const ratingSchema = z
  .object({
    id: z.string(),
    rating: z.number(),
    comment: z.string(),
    userName: z.string(),
    at: z.date(),
  })
  .meta({ id: 'Rating' });

const customerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timeZone: z.string(),
    createdAt: z.date(),
    vehicleCount: z.number().describe('Active vehicles'),
    recentRatings: z.array(ratingSchema).describe('Newest first'),
  })
  .meta({ id: 'Customer' });

export const customerPageSchema = createPageSchema(customerSchema);

export const customerSummarySchema = customerSchema
  .extend({
    offlineVehicleCount: z.number(),
    expiredVehicleCount: z.number(),
    submittedTopUpCount: z.number(),
    managers: z.array(userSchema),
  })
  .meta({ id: 'CustomerSummary' });

export const accountPageSchema = createPageSchema(userSchema);
export const activationSchema = z.object({ active: z.boolean() }).meta({ id: 'Activation' });

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Enter a time as HH:mm.' });

const openingPeriodSchema = z
  .object({
    weekday: createIntegerSchema(1, 7).describe('1 is Monday'),
    opensAt: timeOfDaySchema,
    closesAt: timeOfDaySchema.describe('On the next day, unless it is later than `opensAt`'),
  })
  .meta({ id: 'OpeningPeriod' });

export const deskSettingsSchema = z
  .object({ timeZone: z.string(), openingHours: z.array(openingPeriodSchema) })
  .meta({ id: 'DeskSettings' });

const ONE_PERIOD_ERROR = 'Give each day at most one opening period.';

export const deskSettingsUpdateSchema = z
  .object({
    timeZone: timeZoneSchema,
    openingHours: z
      .array(openingPeriodSchema)
      .max(7, ONE_PERIOD_ERROR)
      .refine(
        (periods) => new Set(periods.map(({ weekday }) => weekday)).size === periods.length,
        ONE_PERIOD_ERROR,
      ),
  })
  .meta({ id: 'DeskSettingsUpdate' });

export const savedReplySchema = z
  .object({ id: z.string(), shortcut: z.string().describe('Without the slash'), text: z.string() })
  .meta({ id: 'SavedReply' });

export const savedReplyPageSchema = createPageSchema(savedReplySchema);

/** `/Tracker Restart` becomes `tracker-restart`. */
const shortcutSchema = createRequiredTextSchema(40)
  .overwrite((shortcut) =>
    shortcut
      .normalize('NFKC')
      .toLowerCase()
      .replace(/^[/\s]+/, '')
      .replace(/\s+/g, '-'),
  )
  .regex(/^[\p{L}\p{M}\p{N}_-]+$/u, 'Use only letters, digits and hyphens.');

const savedReplyFieldsSchema = z.object({
  shortcut: shortcutSchema,
  text: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

export const newSavedReplySchema = savedReplyFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewSavedReply' });

export const savedReplyChangesSchema = savedReplyFieldsSchema
  .partial()
  .meta({ id: 'SavedReplyChanges' });

export type DeskListQuery = z.infer<typeof deskListQuerySchema>;
export type InboxFilter = z.infer<typeof inboxFilterSchema>;
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
export type InboxItem = z.infer<typeof inboxItemSchema>;
export type DeskOverview = z.infer<typeof deskOverviewSchema>;
export type Customer = z.infer<typeof customerSchema>;
export type CustomerSummary = z.infer<typeof customerSummarySchema>;
export type DeskSettings = z.infer<typeof deskSettingsSchema>;
export type SavedReply = z.infer<typeof savedReplySchema>;
export type NewSavedReply = z.infer<typeof newSavedReplySchema>;
export type SavedReplyChanges = z.infer<typeof savedReplyChangesSchema>;
export type Rating = z.infer<typeof ratingSchema>;
