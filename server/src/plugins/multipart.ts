import fastifyMultipart from '@fastify/multipart';
import { errorCodes } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { MAX_PHOTO_MEGABYTES, refuseLargePhoto } from '../lib/photoEncoding.ts';

const MULTIPART_TYPE = 'multipart/form-data';
const LIMITS = {
  files: 1,
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  fields: 10,
  fieldSize: 65_536,
};
const MAX_BODY_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

/** A multipart body reaches the route's schema as an object: its file as a Buffer, its fields as text. */
export const multipartPlugin = fastifyPlugin(async (app) => {
  // Added first, so that it runs before the library's hook, which reads a body to its end.
  app.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    if (!request.routeOptions.schema?.consumes?.includes(MULTIPART_TYPE)) {
      throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
    }
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
      throw refuseLargePhoto(`${MAX_PHOTO_MEGABYTES} MB`);
    }
  });
  await app.register(fastifyMultipart, { attachFieldsToBody: 'keyValues', limits: LIMITS });
});
