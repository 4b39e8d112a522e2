import type {
  AuthenticationResult,
  SecurityServices,
} from '../../../src/services/security/securityServices';
import type { TestCoreServices } from '../createTestCoreServices';
import { createTestDocuments, type TestDocuments } from './createTestDocuments';

interface TestSecurityServices extends SecurityServices {
  documents: TestDocuments;
  /** Fails until a test sets another result, so that a locked app stays locked. */
  deviceAuthenticator: { authenticate: jest.Mock<Promise<AuthenticationResult>, [string]> };
  setAppSwitcherProtection: jest.Mock<Promise<void>, [boolean]>;
}

export function createTestSecurityServices({ directory }: TestCoreServices): TestSecurityServices {
  return {
    documents: createTestDocuments(directory),
    deviceAuthenticator: { authenticate: jest.fn().mockResolvedValue('failure') },
    setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
  };
}
