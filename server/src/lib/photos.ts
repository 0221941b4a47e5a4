import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { getSingleRow, type Queryable } from '../db/client.ts';
import { photos } from '../db/schema/photos.ts';
import type { EncodedPhoto } from './photoEncoding.ts';
import { requireFound } from './refusal.ts';

/** The file part of a multipart body. */
export const photoUploadSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'Attach one photo as a file.')
  .meta({ type: 'string', format: 'binary' });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export const photoResponseSchema = {
  description: 'A JPEG',
  content: { 'image/jpeg': { schema: photoUploadSchema } },
};

export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

/** Returns the id of the stored photo. */
export async function insertPhoto(db: Queryable, photo: EncodedPhoto): Promise<string> {
  return getSingleRow(await db.insert(photos).values(photo).returning({ id: photos.id })).id;
}

export async function deletePhoto(db: Queryable, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}

/** The caller must have checked that the account may read the record that owns `photoId`. */
export async function sendPhoto(
  db: Queryable,
  reply: FastifyReply,
  photoId: string,
  size: PhotoSize,
): Promise<FastifyReply> {
  const rows = await db
    .select({ bytes: size === 'full' ? photos.image : photos.thumbnail })
    .from(photos)
    .where(eq(photos.id, photoId));
  const { bytes } = requireFound(rows, 'photo');
  return reply
    .type('image/jpeg')
    .headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' })
    .send(bytes);
}
