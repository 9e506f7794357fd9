import {
  createAppStores,
  startAppStores,
} from '../../src/stores/createAppStores';
import { createTestServices } from '../fakes/createTestServices';
import type { TestServiceOptions } from '../fakes/createTestServices';

const stopCallbacks: (() => void)[] = [];

afterEach(() => stopCallbacks.splice(0).forEach((stop) => stop()));

/**
 * Returns the started stores of an app with the notice accepted and the
 * profile Mia. They stop when the test ends.
 */
export async function createTestStores(options?: TestServiceOptions) {
  const services = await createTestServices(options);
  const stores = await createAppStores(services);
  await stores.preferenceStore.acceptDisclaimer();
  const profile = await stores.database.profiles.create('Mia');
  await stores.profileStore.load();
  await stores.subscriptionStore.refresh();
  stopCallbacks.push(startAppStores(stores));
  return { ...stores, ...services, profile };
}

export type TestStores = Awaited<ReturnType<typeof createTestStores>>;
