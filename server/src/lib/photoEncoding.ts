import fastq from 'fastq';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from './refusal.ts';

export const MAX_PHOTO_MEGABYTES = 15;
const MAX_PHOTO_MEGAPIXELS = 50;
const IMAGE_SIZE_PX = 2_048;
const THUMBNAIL_SIZE_PX = 720;
/** Bounds memory, and leaves threads of libuv's pool to password hashing and compression. */
const ENCODING_CONCURRENCY = 2;

export interface EncodedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

sharp.cache(false);
// Uploads reach only these parsers. libvips would otherwise also render SVG, TIFF and others.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

export function refuseLargePhoto(limitLabel: string): Refusal {
  const userMessage = `That photo is too large. The limit is ${limitLabel}.`;
  return new Refusal({ statusCode: 413, code: 'photo_too_large', userMessage });
}

function refuseUnreadablePhoto(upload: Buffer): Refusal {
  const isHeic = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/.test(upload.toString('latin1', 4, 12));
  const userMessage = isHeic
    ? 'HEIC photos can’t be read. Send it as a JPEG or PNG.'
    : 'That file isn’t a photo that can be read. Send a JPEG or PNG.';
  return new Refusal({
    statusCode: 400,
    code: 'unreadable_photo',
    userMessage,
    fieldErrors: { photo: userMessage },
  });
}

async function readHeader(upload: Buffer): Promise<Metadata> {
  return sharp(upload, { limitInputPixels: false }).metadata();
}

/** sharp writes no metadata unless asked to, so EXIF and its GPS position are dropped. */
function resizeToJpeg(input: Buffer, sizePx: number): ReturnType<typeof sharp> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 });
}

const encodingQueue = fastq.promise(async (upload: Buffer): Promise<EncodedPhoto> => {
  const { data: image, info } = await resizeToJpeg(upload, IMAGE_SIZE_PX).toBuffer({
    resolveWithObject: true,
  });
  const thumbnail = await resizeToJpeg(image, THUMBNAIL_SIZE_PX).toBuffer();
  return { image, thumbnail, width: info.width, height: info.height };
}, ENCODING_CONCURRENCY);

/** Call it before opening a transaction: it can wait for other uploads. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  const rejectUpload = (): never => {
    throw refuseUnreadablePhoto(upload);
  };
  const { width, height } = await readHeader(upload).catch(rejectUpload);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw refuseLargePhoto(`${MAX_PHOTO_MEGAPIXELS} megapixels`);
  }
  return encodingQueue.push(upload).catch(rejectUpload);
}
