import type { CoreServices } from '../coreServices';

/** The services that opening, staging and replacing the journal need. */
export type StorageServices = Pick<
  CoreServices,
  'databaseFiles' | 'generateRandomBytes' | 'locale' | 'plainStorage' | 'secretStorage'
>;
