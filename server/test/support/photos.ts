import sharp from 'sharp';

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

export function createPhotoForm(photo: Buffer, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
