import fastifyMultipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { MAX_PHOTO_MEGABYTES, refuseLargePhoto } from '../lib/photoEncoding.ts';
import { Refusal, refuseInput, refuseMalformed } from '../lib/refusal.ts';

const MULTIPART_TYPE = 'multipart/form-data';
const LIMITS = {
  files: 1,
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  fields: 10,
  fieldSize: 65_536,
};
const MAX_BODY_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

function refuseLargeBody(): Refusal {
  return refuseLargePhoto(`${MAX_PHOTO_MEGABYTES} MB`);
}

/** The parser reports a broken form as a plain Error, which would be answered with 500. */
function translateParserError(error: FastifyError): never {
  if (error instanceof Refusal) throw error;
  const { code }: FastifyError = error;
  if (code === 'FST_REQ_FILE_TOO_LARGE') throw refuseLargeBody();
  if (code === 'FST_FILES_LIMIT') throw refuseInput('photo', 'Send one photo at a time.');
  throw refuseMalformed();
}

/** Replaces the library's `attachFieldsToBody`, which truncates a long field without an error. */
async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  const form: Record<string, unknown> = {};
  for await (const part of request.parts()) {
    if (part.type === 'field' && part.valueTruncated) {
      throw refuseInput(part.fieldname, 'That text is too long.');
    }
    form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return form;
}

/** The parser reports its limits only at the end of the body, which a chunked one need never reach. */
function rejectPastBodyLimit({ raw }: FastifyRequest): Promise<never> {
  let byteCount = 0;
  return new Promise((_resolve, reject) => {
    raw.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) reject(refuseLargeBody());
    });
  });
}

/** A multipart body reaches the route's schema as an object: its file as a Buffer, its fields as text. */
export const multipartPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifyMultipart, { limits: LIMITS });
  app.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;
    if (!request.routeOptions.schema?.consumes?.includes(MULTIPART_TYPE)) throw refuseMalformed();
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw refuseLargeBody();
    request.body = await Promise.race([
      readForm(request).catch(translateParserError),
      rejectPastBodyLimit(request),
    ]);
  });
});
