import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import type { Queryable } from '../../../db/client.ts';
import { trips } from '../../../db/schema/dispatch.ts';
import { encodePhoto } from '../../../lib/photoEncoding.ts';
import { deletePhoto, insertPhoto } from '../../../lib/photos.ts';
import { refuseUnknown } from '../../../lib/refusal.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import type { Trip } from './schemas.ts';
import { isTripVisibleTo } from './tripQueries.ts';
import { changeTrip } from './tripService.ts';
import { saveTrip } from './tripWrites.ts';

/** Accepted in any status, because the photo is queued apart from the stages and can overtake them. */
export async function saveSignaturePhoto(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
  upload: Buffer,
): Promise<Trip> {
  const photo = await encodePhoto(upload);
  return changeTrip(context, actor, tripId, async (tx, { trip }) => {
    await saveTrip(tx, trip, { signaturePhotoId: await insertPhoto(tx, photo) });
    if (trip.signaturePhotoId !== null) await deletePhoto(tx, trip.signaturePhotoId);
  });
}

export async function requireSignatureAccess(
  db: Queryable,
  actor: CompanyActor,
  { id, photoId }: { id: string; photoId: string },
): Promise<void> {
  const condition = and(
    eq(trips.id, id),
    eq(trips.signaturePhotoId, photoId),
    isTripVisibleTo(actor),
  );
  if ((await db.$count(trips, condition)) === 0) throw refuseUnknown('photo');
}
