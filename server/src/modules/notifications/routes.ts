import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pageQuerySchema } from '../../lib/pagination.ts';
import { noContentSchema } from '../../lib/schemas.ts';
import { getActor } from '../../plugins/authentication.ts';
import { scheduleMaintenance } from '../../plugins/maintenance.ts';
import { acknowledgeDeliveries, listUndelivered, registerInstallation } from './deliveryService.ts';
import { deleteExpiredNotifications, listNotifications } from './notificationService.ts';
import { getPreferences, setPreference } from './preferenceService.ts';
import {
  deliveryReceiptSchema,
  installationSchema,
  notificationPageSchema,
  preferenceChangeSchema,
  preferenceParamsSchema,
  preferencesSchema,
  undeliveredNotificationsSchema,
} from './schemas.ts';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  scheduleMaintenance(app, deleteExpiredNotifications);

  app.get(
    '/notifications',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(context, getActor(request), request.query),
  );

  app.put(
    '/notifications/installation',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'registerInstallation',
        body: installationSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await registerInstallation(context, getActor(request), request.body.installationToken);
      return reply.code(204).send();
    },
  );

  app.get(
    '/notifications/undelivered',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'listUndeliveredNotifications',
        querystring: installationSchema,
        response: { 200: undeliveredNotificationsSchema },
      },
    },
    (request) => listUndelivered(context, getActor(request), request.query.installationToken),
  );

  app.post(
    '/notifications/deliveries',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'acknowledgeDeliveries',
        body: deliveryReceiptSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await acknowledgeDeliveries(context, getActor(request).user.id, request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/notifications/preferences',
    {
      config: { access: 'signed_in' },
      schema: { operationId: 'getNotificationPreferences', response: { 200: preferencesSchema } },
    },
    (request) => getPreferences(context, getActor(request)),
  );

  app.put(
    '/notifications/preferences/:type',
    {
      config: { access: 'signed_in' },
      schema: {
        operationId: 'setNotificationPreference',
        params: preferenceParamsSchema,
        body: preferenceChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await setPreference(
        context,
        getActor(request).user.id,
        request.params.type,
        request.body.isEnabled,
      );
      return reply.code(204).send();
    },
  );
};
