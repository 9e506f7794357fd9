import { PurchaseStore } from '../../../src/stores/subscription/PurchaseStore';
import { createTestStores } from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';

beforeEach(() => {
  silenceWarnings();
});

async function createLoadedStore() {
  const stores = await createTestStores();
  const purchaseStore = new PurchaseStore(stores);
  await purchaseStore.loadProducts();
  return { ...stores, purchaseStore };
}

describe('PurchaseStore', () => {
  it('buys the selected product', async () => {
    const { purchaseStore, subscriptionStore } = await createLoadedStore();

    purchaseStore.selectProduct(purchaseStore.products[1]);
    await purchaseStore.buy();

    expect(subscriptionStore.entitlement?.productId).toMatch(/monthly$/);
  });

  it.each([
    ['cancelled', { purchaseOutcome: 'cancel' }],
    ['storeFailure', { purchaseOutcome: 'fail' }],
    ['offline', { storeStatus: 'offline' }],
  ] as const)(
    'reports %s and leaves the tier free',
    async (expectedNotice, settings) => {
      const { purchaseStore, subscriptionStore, configure } =
        await createLoadedStore();
      configure(settings);

      await purchaseStore.buy();

      expect(purchaseStore.notice).toBe(expectedNotice);
      expect(subscriptionStore.tier).toBe('free');
    },
  );

  it('retries a failed restore without buying', async () => {
    const { purchaseStore, subscriptionStore, configure } =
      await createLoadedStore();
    configure({ storeStatus: 'failing' });
    await purchaseStore.restore();
    configure({ storeStatus: 'online' });

    await purchaseStore.retry();

    expect(purchaseStore.notice).toBe('nothingToRestore');
    expect(subscriptionStore.tier).toBe('free');
  });

  it('starts one purchase for a double tap', async () => {
    const { purchaseStore, billing } = await createLoadedStore();
    const buySpy = jest.spyOn(billing, 'buy');

    await Promise.all([purchaseStore.buy(), purchaseStore.buy()]);

    expect(buySpy).toHaveBeenCalledTimes(1);
  });

  it('treats a store without products as a failure', async () => {
    const { purchaseStore, billing } = await createLoadedStore();
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

    await purchaseStore.loadProducts();

    expect(purchaseStore.hasFailed).toBe(true);
  });
});
