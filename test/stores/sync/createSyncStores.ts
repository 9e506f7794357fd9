import { autorun } from 'mobx';
import { advanceTime } from '../../support/advanceTime';
import {
  createTestStores,
  type TestStores,
} from '../../support/createTestStores';
import type { TestServiceOptions } from '../../fakes/createTestServices';

/** Advances the fake clock and lets the requests that it starts finish. */

export function returnToForeground({ configure }: TestStores) {
  configure({ isForeground: false });
  configure({ isForeground: true });
  return advanceTime();
}

/** Returns the stores of a paid user after the first sync. */
export async function createSyncStores(options: TestServiceOptions) {
  const stores = await createTestStores({ tier: 'paid', ...options });
  autorun(() => stores.syncStore.summary.value);
  await stores.syncStore.enable();
  await advanceTime();
  return stores;
}
