import { MAX_PIXELS } from '@zonebook/domain/limits';
import {
  isSignatureSized,
  NO_SIGNATURE,
  NOT_A_SIGNATURE,
  SIGNATURE_PREFIX,
} from '@zonebook/domain/reports';
import sharp from 'sharp';
import { invalid } from '../../http/errors.js';

// The first bytes of every PNG, in base64.
const PNG_START = 'iVBORw0KGg';
const LIGHTEST_INK = 200;
const STORED_BOX = {
  width: 900,
  height: 450,
  fit: 'inside',
  withoutEnlargement: true,
};

const refuse = message => invalid({ signature: message });
const unreadable = () => refuse('The signature could not be read. Sign again.');

function findInk(pixels, { width, height }) {
  let [left, top, right, bottom] = [width, height, -1, -1];

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x] > LIGHTEST_INK) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  return right < 0
    ? null
    : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Turns a data URL into a PNG cropped to its ink. An empty pad or a lone dot is a 422. */
export async function readSignature(dataUrl) {
  if (!dataUrl.startsWith(SIGNATURE_PREFIX + PNG_START)) throw unreadable();

  const png = Buffer.from(dataUrl.slice(SIGNATURE_PREFIX.length), 'base64');
  const open = () =>
    sharp(png, { limitInputPixels: MAX_PIXELS.signature }).flatten({
      background: 'white',
    });

  const { data, info } = await open()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw unreadable();
    });

  const ink = findInk(data, info);
  if (!ink) throw refuse(NO_SIGNATURE);
  if (!isSignatureSized(ink)) throw refuse(NOT_A_SIGNATURE);

  return open().extract(ink).resize(STORED_BOX).png().toBuffer();
}
