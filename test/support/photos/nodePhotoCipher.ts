import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { PhotoCipher } from '../../../src/services/photos/photoAdapters';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function decrypt(sealed: Uint8Array, hexKey: string): Buffer {
  const nonce = sealed.subarray(0, NONCE_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce);
  decipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
  const ciphertext = sealed.subarray(NONCE_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** Real AES-GCM, in the layout that expo-crypto writes. */
export const nodePhotoCipher: PhotoCipher = {
  generateHexKey: async () => randomBytes(32).toString('hex'),
  async encrypt(plaintext, hexKey) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce);
    const bytes = typeof plaintext === 'string' ? Buffer.from(plaintext, 'base64') : plaintext;
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  },
  decryptToBytes: async (sealed, hexKey) => new Uint8Array(decrypt(sealed, hexKey)),
  decryptToBase64: async (sealed, hexKey) => decrypt(sealed, hexKey).toString('base64'),
};
