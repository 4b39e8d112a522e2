import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { PhotoCipher } from '../../services/photos/photoAdapters';

function importKey(hexKey: string): Promise<AESEncryptionKey> {
  return AESEncryptionKey.import(hexKey, 'hex');
}

export const expoPhotoCipher: PhotoCipher = {
  generateHexKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  encrypt: async (plaintext, hexKey) =>
    (await aesEncryptAsync(plaintext, await importKey(hexKey))).combined(),
  decryptToBytes: async (sealed, hexKey) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), await importKey(hexKey)),
  decryptToBase64: async (sealed, hexKey) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), await importKey(hexKey), {
      output: 'base64',
    }),
};
