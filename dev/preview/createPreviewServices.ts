import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { appLifecycle } from '../../src/platform/appLifecycle';
import { getDeviceLocale } from '../../src/platform/deviceLocale';
import { createPreviewClock } from './previewClock';
import type { CoreServices } from '../../src/services/coreServices';
import type { Services } from '../../src/services/services';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { loadBrowserDatabaseFiles } from './browserDatabaseFiles';
import { browserDevice } from './browserDevice';
import { createPreviewReminderServices } from './reminders/createPreviewReminderServices';
import { createPreviewHealthServices } from './health/createPreviewHealthServices';
import { createPreviewPhotoServices } from './photos/createPreviewPhotoServices';
import { createPreviewSecurityServices } from './security/createPreviewSecurityServices';
import { createPreviewPremiumServices } from './premium/createPreviewPremiumServices';
import { createPreviewReportServices } from './report/createPreviewReportServices';

export async function createPreviewServices(): Promise<Services> {
  const core: CoreServices = {
    clock: createPreviewClock(),
    locale: getDeviceLocale(),
    generateId: randomUUID,
    generateRandomBytes: getRandomBytesAsync,
    databaseFiles: await loadBrowserDatabaseFiles(),
    secretStorage: AsyncStorage,
    plainStorage: AsyncStorage,
    lifecycle: appLifecycle,
    device: browserDevice,
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimeInput },
  };
  return {
    ...core,
    ...createPreviewReminderServices(),
    ...(await createPreviewHealthServices(core)),
    ...(await createPreviewPhotoServices(core)),
    ...createPreviewSecurityServices(),
    ...(await createPreviewPremiumServices(core)),
    ...createPreviewReportServices(),
  };
}
