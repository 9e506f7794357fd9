import { createNativeBilling } from '../../src/platform/nativeBilling';
import { hybridObjects } from './support/nitroModules';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nitroModules'),
);

const MONTHLY = 'app.otolog.plus.monthly';
const YEARLY = 'app.otolog.plus.yearly';

function createBilling(store: object) {
  hybridObjects.set('SubscriptionStore', {
    getSubscriptions: async () => [],
    setPurchaseListener: () => {},
    ...store,
  });
  return createNativeBilling();
}

it("lists the monthly and the yearly plan at the store's prices", async () => {
  const billing = createBilling({
    getProducts: async () => [
      { productId: YEARLY, displayPrice: '19,99 €' },
      { productId: MONTHLY, displayPrice: '2,99 €' },
    ],
  });

  expect(await billing.getProducts()).toEqual([
    { productId: MONTHLY, period: 'monthly', displayPrice: '2,99 €' },
    { productId: YEARLY, period: 'yearly', displayPrice: '19,99 €' },
  ]);
});

it('names a product that the store does not offer', async () => {
  const billing = createBilling({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toThrow(MONTHLY);
});

it.each([
  [Date.UTC(2030, 0, 1), '2030-01-01T00:00:00.000Z'],
  [undefined, null],
])('grants a purchase with expiresAtMs %s', async (expiresAtMs, expiresAt) => {
  const billing = createBilling({
    purchase: async () => 'purchased',
    getSubscriptions: async () => [{ productId: YEARLY, expiresAtMs }],
  });

  expect(await billing.buy(YEARLY)).toMatchObject({
    outcome: 'purchased',
    entitlement: { productId: YEARLY, active: true, expiresAt },
  });
});

it('reports a purchase that the store does not list yet as pending', async () => {
  const billing = createBilling({ purchase: async () => 'purchased' });

  expect(await billing.buy(YEARLY)).toEqual({ outcome: 'pending' });
});

it.each([
  ['STORE_OFFLINE: timed out', 'offline'],
  ['Play Billing answered 6', 'storeFailure'],
])('rejects a lookup that fails with "%s" as %s', async (message, reason) => {
  const billing = createBilling({
    getSubscriptions: () => Promise.reject(new Error(message)),
  });

  await expect(billing.getEntitlement()).rejects.toMatchObject({ reason });
});
