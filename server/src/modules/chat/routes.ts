import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { repeatWhileListening } from '../../plugins/maintenance.ts';
import { conversationRoutes } from './conversationRoutes.ts';
import { deskAccountRoutes } from './desk/accountRoutes.ts';
import { customerRoutes } from './desk/customerRoutes.ts';
import { inboxRoutes } from './desk/inboxRoutes.ts';
import { deskSettingsRoutes } from './desk/settingsRoutes.ts';
import { messageRoutes } from './messageRoutes.ts';
import { mergeSearchIndex, SEARCH_INDEX_MERGE_INTERVAL_MS } from './searchIndexService.ts';

export const chatRoutes: FastifyPluginAsyncZod = async (app) => {
  repeatWhileListening(app, SEARCH_INDEX_MERGE_INTERVAL_MS, mergeSearchIndex);

  await app.register(messageRoutes);
  await app.register(conversationRoutes);
  await app.register(inboxRoutes);
  await app.register(customerRoutes);
  await app.register(deskSettingsRoutes);
  await app.register(deskAccountRoutes);
};
