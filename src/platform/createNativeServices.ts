import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { Services } from '../services/services';
import { appLifecycle } from './appLifecycle';
import { getDeviceLocale } from './deviceLocale';
import { keychainStorage } from './keychainStorage';
import { createNativeDateTimePicker } from './nativeDateTimePicker';
import { nativeDevice } from './nativeDevice';
import { sqlcipherFiles } from './sqlcipherFiles';
import { systemClock } from './systemClock';
import { createReminderServices } from './reminders/createReminderServices';
import { createHealthServices } from './health/createHealthServices';
import { createPhotoServices } from './photos/createPhotoServices';
import { createSecurityServices } from './security/createSecurityServices';
import { createPremiumServices } from './premium/createPremiumServices';
import { createReportServices } from './report/createReportServices';

export function createNativeServices(): Services {
  const locale = getDeviceLocale();
  return {
    clock: systemClock,
    locale,
    generateId: randomUUID,
    generateRandomBytes: getRandomBytesAsync,
    databaseFiles: sqlcipherFiles,
    secretStorage: keychainStorage,
    plainStorage: AsyncStorage,
    lifecycle: appLifecycle,
    device: nativeDevice,
    dateTimePicker: createNativeDateTimePicker(systemClock, locale.uses24HourClock),
    ...createReminderServices(),
    ...createHealthServices(),
    ...createPhotoServices(),
    ...createSecurityServices(),
    ...createPremiumServices(),
    ...createReportServices(),
  };
}
