import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { createFirebaseBackend } from '../../src/platform/premium/createFirebaseBackend';
import { createBilling } from '../../src/services/premium/createBilling';
import type { Services } from '../../src/services/services';
import { createEmulatorConnection } from '../emulators/createEmulatorConnection';
import { createFakeStore } from '../standIns/premium/createFakeStore';

/** The phone's own adapters, with a fake store and the emulators, whose model is a stand-in. */
function createPhoneServices(): Services {
  const nativeServices = createNativeServices();
  const backend = createFirebaseBackend(createEmulatorConnection(nativeServices.secretStorage));
  return {
    ...nativeServices,
    ...backend,
    billing: createBilling(createFakeStore(), backend.callables),
  };
}

void preventAutoHideAsync();
const services = createPhoneServices();
registerRootComponent(() => createElement(App, { services }));
