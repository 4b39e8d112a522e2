import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { expoPhotoCipher } from './expoPhotoCipher';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: jest.fn() },
}));

const HEX_KEY = 'ab'.repeat(32);
const SEALED_BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => {
  jest.resetAllMocks();
  aesEncryptAsync.mockResolvedValue({ combined: async () => SEALED_BYTES });
});

test('encrypt returns the combined nonce, ciphertext and tag', async () => {
  expect(await expoPhotoCipher.encrypt('/9j/', HEX_KEY)).toBe(SEALED_BYTES);
});

test('the key is imported as hex', async () => {
  await expoPhotoCipher.encrypt('/9j/', HEX_KEY);
  expect(AESEncryptionKey.import).toHaveBeenCalledWith(HEX_KEY, 'hex');
});

test('fromCombined gets bytes, because Android rejects a string', async () => {
  await expoPhotoCipher.decryptToBytes(SEALED_BYTES, HEX_KEY);
  expect(AESSealedData.fromCombined).toHaveBeenCalledWith(SEALED_BYTES);
});

test('decryptToBase64 leaves the encoding to the native module', async () => {
  await expoPhotoCipher.decryptToBase64(SEALED_BYTES, HEX_KEY);
  expect(aesDecryptAsync.mock.calls[0][2]).toEqual({ output: 'base64' });
});
