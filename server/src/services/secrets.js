import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

// 32 characters, without I, O, 0 and 1, which are read for one another.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CIPHER = 'aes-256-gcm';
const SIGNATURE_BYTES = 16;

export const isSameSecret = (given, expected) =>
  timingSafeEqual(
    hash('sha256', given, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );

/** All that is made from SECRET_KEY. */
export function createSecrets({ secretKey }) {
  const derive = (purpose, text = '') =>
    createHmac('sha256', secretKey).update(`${purpose}:${text}`).digest();
  const encryptionKey = derive('encryption');

  return {
    sign: text => derive('signature', text).subarray(0, SIGNATURE_BYTES),

    /** A code to read from an e-mail, such as "K7QM-4XWP". */
    codeFrom(seed) {
      const letters = [...derive('code', seed).subarray(0, 8)].map(
        byte => CODE_ALPHABET[byte % CODE_ALPHABET.length],
      );

      return letters.toSpliced(4, 0, '-').join('');
    },

    encrypt(text) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
      const sealed = Buffer.concat([cipher.update(text), cipher.final()]);

      return [nonce, cipher.getAuthTag(), sealed]
        .map(part => part.toString('base64url'))
        .join('.');
    },

    decrypt(encrypted) {
      const [nonce, tag, sealed] = encrypted
        .split('.')
        .map(part => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv(
        CIPHER,
        encryptionKey,
        nonce,
      ).setAuthTag(tag);

      return Buffer.concat([
        decipher.update(sealed),
        decipher.final(),
      ]).toString();
    },
  };
}
