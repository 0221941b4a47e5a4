import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { conversationRoutes } from './conversationRoutes.ts';
import { deskAccountRoutes } from './desk/accountRoutes.ts';
import { customerRoutes } from './desk/customerRoutes.ts';
import { inboxRoutes } from './desk/inboxRoutes.ts';
import { deskSettingsRoutes } from './desk/settingsRoutes.ts';
import { messageRoutes } from './messageRoutes.ts';

export const chatRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(messageRoutes);
  await app.register(conversationRoutes);
  await app.register(inboxRoutes);
  await app.register(customerRoutes);
  await app.register(deskSettingsRoutes);
  await app.register(deskAccountRoutes);
};
