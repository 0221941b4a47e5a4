import fastifyMultipart from '@fastify/multipart';
import fastifyPlugin from 'fastify-plugin';
import { MAX_PHOTO_MEGABYTES } from '../lib/photoEncoding.ts';

/** A multipart body reaches the route's schema as an object: its file as a Buffer, its fields as text. */
export const multipartPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifyMultipart, {
    attachFieldsToBody: 'keyValues',
    limits: {
      files: 1,
      fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
      fields: 10,
      fieldSize: 65_536,
    },
  });
});
