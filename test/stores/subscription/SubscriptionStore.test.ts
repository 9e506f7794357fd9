import { SubscriptionStore } from '../../../src/stores/subscription/SubscriptionStore';
import {
  createTestStores,
  type TestStores,
} from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';

const PRODUCT_ID = 'app.otolog.plus.yearly';

beforeEach(() => {
  silenceWarnings();
});

/** Starts a lookup, and returns a function that answers it with no purchase. */
function startSlowLookup({ billing, subscriptionStore }: TestStores) {
  let resolveLookup: (answer: null) => void;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveLookup = resolve)));
  const refresh = subscriptionStore.refresh();
  return () => {
    resolveLookup(null);
    return refresh;
  };
}

async function relaunchStore(stores: TestStores) {
  const subscriptionStore = new SubscriptionStore(stores);
  await subscriptionStore.load();
  await subscriptionStore.refresh();
  return subscriptionStore;
}

describe('SubscriptionStore', () => {
  it('keeps a purchase after a relaunch without a network', async () => {
    const stores = await createTestStores();
    await stores.subscriptionStore.buy(PRODUCT_ID);
    stores.configure({ storeStatus: 'offline' });

    expect((await relaunchStore(stores)).tier).toBe('paid');
  });

  it('ignores a slow lookup that began before a purchase', async () => {
    const stores = await createTestStores();
    const answerLookup = startSlowLookup(stores);

    await stores.subscriptionStore.buy(PRODUCT_ID);
    await answerLookup();

    expect(stores.subscriptionStore.tier).toBe('paid');
    expect(await stores.database.entitlements.get()).toMatchObject({
      active: true,
    });
  });

  it('ignores a slow lookup that began during a purchase', async () => {
    const stores = await createTestStores();
    jest.spyOn(stores.billing, 'buy').mockResolvedValue({
      outcome: 'purchased',
      entitlement: {
        productId: PRODUCT_ID,
        active: true,
        expiresAt: null,
        lastVerified: new Date().toISOString(),
      },
    });

    const purchase = stores.subscriptionStore.buy(PRODUCT_ID);
    const answerLookup = startSlowLookup(stores);
    await purchase;
    await answerLookup();

    expect(stores.subscriptionStore.tier).toBe('paid');
  });

  it('ignores a slow lookup that began before a restore', async () => {
    const stores = await createTestStores({
      settings: { subscription: 'restorable' },
    });
    const answerLookup = startSlowLookup(stores);

    await stores.subscriptionStore.restore();
    await answerLookup();

    expect(stores.subscriptionStore.tier).toBe('paid');
  });

  it('lapses when the store no longer knows the subscription', async () => {
    const { subscriptionStore, configure } = await createTestStores({
      tier: 'paid',
    });

    configure({ subscription: 'none' });
    await subscriptionStore.refresh();

    expect(subscriptionStore.tier).toBe('lapsed');
  });

  it('grants a pending purchase only once it is approved', async () => {
    const { subscriptionStore, configure } = await createTestStores({
      settings: { purchaseOutcome: 'pending' },
    });
    await subscriptionStore.buy(PRODUCT_ID);
    expect(subscriptionStore).toMatchObject({
      tier: 'free',
      isPurchasePending: true,
    });

    configure({ subscription: 'active' });
    await subscriptionStore.refresh();

    expect(subscriptionStore).toMatchObject({
      tier: 'paid',
      isPurchasePending: false,
    });
  });

  it('grants a purchase that could not be cached', async () => {
    const { subscriptionStore, configure } = await createTestStores();
    configure({ isFailingDatabaseWrites: true });

    expect(await subscriptionStore.buy(PRODUCT_ID)).toBe('purchased');
    expect(subscriptionStore.tier).toBe('paid');
  });
});
