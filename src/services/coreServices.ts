import type { ComponentType } from 'react';
import type { DeviceLocale } from '../domain/format/formatter';
import type { LocalDate } from '../domain/time/localDate';
import type { DatabaseFiles } from './databaseFiles';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin. It never goes back, but may pause in device sleep. */
  getMonotonicTime(): number;
  /** An IANA name such as `Europe/Berlin`. */
  getTimeZone(): string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export type HapticStrength = 'light' | 'medium' | 'heavy';

export interface Device {
  playHaptic(strength: HapticStrength): void;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings(): void;
  /** Sends Android's back button to `handler` alone, until the returned function is called. */
  interceptBackButton(handler: () => void): () => void;
  /** Themes the native dialogs and share sheet, until the returned function is called. */
  overrideColorScheme(colorScheme: 'light' | 'dark'): () => void;
  hideSplashScreen(): void;
}

export interface PickerRequest {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  maximumDate?: LocalDate;
}

export interface InlinePickerProps extends PickerRequest {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: string): void;
}

/** Android shows its own dialog; iOS supplies a view that the app puts in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; open(request: PickerRequest): Promise<string | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

export interface CoreServices {
  clock: Clock;
  locale: DeviceLocale;
  generateId(): string;
  /** Returns `byteCount` cryptographically random bytes. */
  generateRandomBytes(byteCount: number): Promise<Uint8Array>;
  databaseFiles: DatabaseFiles;
  /** The keychain or keystore. Keys may hold only letters, digits, `_`, `.` and `-`. */
  secretStorage: KeyValueStorage;
  /** Unencrypted: only for the settings and the cached entitlement. */
  plainStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  device: Device;
  dateTimePicker: DateTimePicker;
}
