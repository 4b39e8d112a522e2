import { createTestCoreServices, type TestCoreServices } from './createTestCoreServices';
import { createTestReminderServices } from './reminders/createTestReminderServices';
import { createTestHealthServices } from './health/createTestHealthServices';
import { createTestPhotoServices } from './photos/createTestPhotoServices';
import { createTestSecurityServices } from './security/createTestSecurityServices';
import { createTestPremiumServices } from './premium/createTestPremiumServices';
import { createTestReportServices } from './report/createTestReportServices';

export type TestServices = TestCoreServices &
  ReturnType<typeof createTestReminderServices> &
  ReturnType<typeof createTestHealthServices> &
  ReturnType<typeof createTestPhotoServices> &
  ReturnType<typeof createTestSecurityServices> &
  ReturnType<typeof createTestPremiumServices> &
  ReturnType<typeof createTestReportServices>;

/** The services of one new phone, with controls that a test can drive. */
export function createTestServices(): TestServices {
  const core = createTestCoreServices();
  return {
    ...core,
    ...createTestReminderServices(),
    ...createTestHealthServices(core),
    ...createTestPhotoServices(core),
    ...createTestSecurityServices(core),
    ...createTestPremiumServices(core),
    ...createTestReportServices(core),
  };
}
