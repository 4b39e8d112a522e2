export type PhotoSource = 'camera' | 'library';

/** `uri` is a plaintext file in the cache. It may still hold the original's GPS tags. */
export type SystemPick =
  { status: 'picked'; uri: string; exifDateTime?: string } | { status: 'cancelled' | 'denied' };

/** The phone's camera and photo library. */
export interface SystemPicker {
  pickImage(source: PhotoSource): Promise<SystemPick>;
  /** The URI of a pick that ended after Android had destroyed the activity. It is given once. */
  takePendingUri(): Promise<string | null>;
}

/** Writes only the pixels of `uri` to a new JPEG file in the cache. */
export type JpegEncoder = (
  uri: string,
  maxEdge: number,
) => Promise<{ uri: string; base64: string }>;

/** The plaintext files that `SystemPicker` and `JpegEncoder` leave behind. */
export interface ImageCache {
  deleteFile(uri: string): void;
  clear(): Promise<void>;
}

/** The app's private photo directory. */
export interface PhotoFiles {
  /** Resolves to null when the file does not exist. */
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface PhotoCipher {
  generateHexKey(): Promise<string>;
  /** A string `plaintext` is base64. */
  encrypt(plaintext: Uint8Array | string, hexKey: string): Promise<Uint8Array>;
  decryptToBytes(sealed: Uint8Array, hexKey: string): Promise<Uint8Array>;
  decryptToBase64(sealed: Uint8Array, hexKey: string): Promise<string>;
}
