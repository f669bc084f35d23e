import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const SIZE = { width: 2560, height: 1920 };
// Each is a width in cells, and how strongly it shows: detail at every scale, as in a photograph.
const OCTAVES = [
  [24, 0.4],
  [96, 0.22],
  [320, 0.14],
  [1280, 0.17],
];

function noise(width) {
  const height = width * 0.75;

  return sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  }).resize(SIZE);
}

/** A new JPEG with the size, quality and roughly the 1 MB of a photo as the app sends it. */
export async function phonePhoto() {
  const layers = await Promise.all(
    OCTAVES.map(async ([width, strength]) => ({
      input: await noise(width).ensureAlpha(strength).raw().toBuffer(),
      raw: { ...SIZE, channels: 4 },
    })),
  );

  return noise(8).composite(layers).jpeg({ quality: 80 }).toBuffer();
}
