import fastifyMultipart from '@fastify/multipart';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { MAX_PHOTO_MEGABYTES, refuseLargePhoto } from '../lib/photoEncoding.ts';
import { Refusal, refuseInput, refuseMalformed, refuseUnavailable } from '../lib/refusal.ts';
import { getActor } from './authentication.ts';
import { UploadBudget } from './uploadBudget.ts';

const MULTIPART_TYPE = 'multipart/form-data';
const LIMITS = {
  files: 1,
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  fields: 10,
  fieldSize: 65_536,
};
const MAX_BODY_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;
const TOTAL_BUDGET_BYTES = 4 * MAX_BODY_BYTES;
const ACCOUNT_BUDGET_BYTES = 2 * MAX_BODY_BYTES;
export const UPLOAD_STALL_TIMEOUT_MS = 30_000;

type Form = Record<string, unknown>;

function refuseLargeBody(): Refusal {
  return refuseLargePhoto(`${MAX_PHOTO_MEGABYTES} MB`);
}

function refuseStalledBody(): Refusal {
  return new Refusal({
    statusCode: 408,
    code: 'upload_stalled',
    userMessage: 'The photo stopped uploading. Check your connection and try again.',
  });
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
async function readForm(request: FastifyRequest): Promise<Form> {
  const form: Form = {};
  for await (const part of request.parts()) {
    if (part.type === 'field' && part.valueTruncated) {
      throw refuseInput(part.fieldname, 'That text is too long.');
    }
    form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return form;
}

/** The parser has no timeout, and reports its limits only at the body's end, which need never come. */
function readFormWithinLimits(request: FastifyRequest, reply: FastifyReply): Promise<Form> {
  let stallTimer: NodeJS.Timeout;
  let byteCount = 0;
  const form = readForm(request).catch(translateParserError);
  const violation = new Promise<never>((_resolve, reject) => {
    function abortUpload(refusal: Refusal): void {
      // The parser keeps what it has buffered until the connection closes.
      reply.header('connection', 'close');
      reject(refusal);
    }
    stallTimer = setTimeout(() => abortUpload(refuseStalledBody()), UPLOAD_STALL_TIMEOUT_MS);
    request.raw.on('data', (chunk: Buffer) => {
      stallTimer.refresh();
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) abortUpload(refuseLargeBody());
    });
  });
  return Promise.race([form, violation]).finally(() => clearTimeout(stallTimer));
}

/** A multipart body reaches the route's schema as an object: its file as a Buffer, its fields as text. */
export const multipartPlugin = fastifyPlugin(async (app) => {
  const budget = new UploadBudget(TOTAL_BUDGET_BYTES, ACCOUNT_BUDGET_BYTES);
  await app.register(fastifyMultipart, { limits: LIMITS });

  app.addHook('preValidation', async (request, reply) => {
    if (!request.isMultipart()) return;
    if (!request.routeOptions.schema?.consumes?.includes(MULTIPART_TYPE)) throw refuseMalformed();
    const byteCount = Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
    if (byteCount > MAX_BODY_BYTES) throw refuseLargeBody();
    if (!budget.tryReserve(request, getActor(request).user.id, byteCount)) {
      throw refuseUnavailable();
    }
    request.body = await readFormWithinLimits(request, reply);
  });
  // Unlike `onResponse`, this also runs when the client has disconnected.
  app.addHook('onSend', async (request) => budget.release(request));
});
