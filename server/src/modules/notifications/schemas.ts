import { z } from 'zod';
import { NOTIFICATION_TYPES } from '../../db/schema/notifications.ts';
import { createPageSchema } from '../../lib/pagination.ts';
import { createRequiredTextSchema, idSchema } from '../../lib/schemas.ts';

export const DELIVERY_BATCH_SIZE = 200;

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' });

export const notificationSchema = z
  .object({
    id: z.string(),
    type: notificationTypeSchema,
    title: z.string(),
    body: z.string(),
    subjectId: z.string().describe('A conversation’s company, a trip, a tank or a top-up order'),
    createdAt: z.date(),
  })
  .meta({ id: 'AccountNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({
  id: 'NotificationPage',
});

export const undeliveredNotificationsSchema = z
  .object({ items: z.array(notificationSchema), hasMore: z.boolean() })
  .meta({ id: 'UndeliveredNotifications' });

export const installationSchema = z.object({
  installationToken: createRequiredTextSchema(200).describe('Random, and chosen by the app'),
});

export const deliveryReceiptSchema = installationSchema.extend({
  notificationIds: z
    .array(idSchema)
    .max(DELIVERY_BATCH_SIZE, `Send at most ${DELIVERY_BATCH_SIZE} ids at once.`),
});

export const preferenceParamsSchema = z.object({ type: z.enum(NOTIFICATION_TYPES) });
export const preferenceChangeSchema = z.object({ isEnabled: z.boolean() });

export const preferencesSchema = z
  .object({ items: z.array(z.object({ type: notificationTypeSchema, isEnabled: z.boolean() })) })
  .meta({ id: 'NotificationPreferences' });

export type AccountNotification = z.infer<typeof notificationSchema>;
export type UndeliveredNotifications = z.infer<typeof undeliveredNotificationsSchema>;
export type DeliveryReceipt = z.infer<typeof deliveryReceiptSchema>;
export type NotificationPreferences = z.infer<typeof preferencesSchema>;
