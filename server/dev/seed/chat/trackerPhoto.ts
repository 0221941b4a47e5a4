import sharp from 'sharp';

const WIDTH = 960;
const HEIGHT = 600;

type Color = [red: number, green: number, blue: number];

function isInRoundedRectangle(
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
  radius: number,
): boolean {
  const overshootX = Math.max(0, Math.abs(x) - halfWidth + radius);
  const overshootY = Math.max(0, Math.abs(y) - halfHeight + radius);
  return Math.hypot(overshootX, overshootY) <= radius;
}

/** `x` and `y` are relative to the center. Shapes are tested from front to back. */
function getPixelColor(x: number, y: number): Color {
  if (Math.hypot(x + 130, y + 90) < 16) return [239, 68, 68];
  if (Math.hypot(x + 72, y + 90) < 16) return [75, 85, 99];
  if (isInRoundedRectangle(x, y - 5, 150, 16, 6)) return [107, 114, 128];
  if (isInRoundedRectangle(x, y + 40, 200, 115, 26)) return [22, 24, 31];
  if (x > 150 && Math.abs(Math.hypot((x - 170) * 1.4, y - 310) - 340) < 7) return [220, 38, 38];
  if (y > 70 + x ** 2 / 2_600) return [41, 46, 56];
  return [59, 66, 81];
}

/** A tracker with a red light, on a truck's dashboard. */
export function drawTrackerPhoto(): Promise<Buffer> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    pixels.set(
      getPixelColor((index % WIDTH) - WIDTH / 2, Math.floor(index / WIDTH) - HEIGHT / 2),
      index * 3,
    );
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .blur(1)
    .jpeg()
    .toBuffer();
}
