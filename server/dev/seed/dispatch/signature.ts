import sharp from 'sharp';
import { encodePhoto, type EncodedPhoto } from '../../../src/lib/photoEncoding.ts';

const WIDTH = 800;
const HEIGHT = 600;
const PEN_WIDTH = 4;
const [PAPER_SHADE, RULE_SHADE, INK_SHADE] = [250, 190, 40];

/** A looping pen stroke above a ruled line. */
export async function drawSignature(): Promise<EncodedPhoto> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT, PAPER_SHADE);
  const drawRectangle = (x: number, y: number, width: number, shade: number): void => {
    for (let row = Math.round(y); row < y + PEN_WIDTH; row++) {
      const start = row * WIDTH + Math.round(x);
      pixels.fill(shade, start, start + width);
    }
  };
  drawRectangle(80, 420, WIDTH - 160, RULE_SHADE);
  for (let angle = 0; angle < 44; angle += 0.005) {
    const loopHeight = 30 + 90 * Math.cos(angle / 7.5) ** 6;
    const x = 150 + angle * 11 + 30 * Math.sin(angle) + 0.3 * loopHeight * Math.sin(angle + 1);
    drawRectangle(
      x,
      350 - angle - loopHeight * Math.cos(angle) - loopHeight / 2,
      PEN_WIDTH,
      INK_SHADE,
    );
  }
  const raw = { width: WIDTH, height: HEIGHT, channels: 1 } as const;
  return encodePhoto(await sharp(pixels, { raw }).png().toBuffer());
}
