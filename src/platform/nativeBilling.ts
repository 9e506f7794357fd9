import { NitroModules } from 'react-native-nitro-modules';
import { BillingError } from '../services/Billing';
import { shareNativeListener } from './nativeEvents';
import type { SubscriptionStore } from '../../modules/otolog-native/src/SubscriptionStore.nitro';
import type { Billing, BillingProduct } from '../services/Billing';
import type { Entitlement } from '../types/records';

/** The same ids are configured in App Store Connect and the Play Console. */
const PLANS: Omit<BillingProduct, 'displayPrice'>[] = [
  { productId: 'app.otolog.plus.monthly', period: 'monthly' },
  { productId: 'app.otolog.plus.yearly', period: 'yearly' },
];
const PRODUCT_IDS = PLANS.map((plan) => plan.productId);

async function translateErrors<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    const isOffline = message.includes('STORE_OFFLINE');
    throw new BillingError(isOffline ? 'offline' : 'storeFailure', message);
  }
}

export function createNativeBilling(): Billing {
  const store =
    NitroModules.createHybridObject<SubscriptionStore>('SubscriptionStore');

  async function loadProducts(): Promise<BillingProduct[]> {
    const storeProducts = await store.getProducts(PRODUCT_IDS);
    return PLANS.map((plan) => {
      const product = storeProducts.find(
        ({ productId }) => productId === plan.productId,
      );
      if (!product) {
        throw new Error(`The store does not offer ${plan.productId}`);
      }
      return { ...plan, displayPrice: product.displayPrice };
    });
  }

  async function loadEntitlement(): Promise<Entitlement | null> {
    const subscriptions = await store.getSubscriptions();
    const subscription = subscriptions.find(({ productId }) =>
      PRODUCT_IDS.includes(productId),
    );
    if (!subscription) {
      return null;
    }
    const { productId, expiresAtMs } = subscription;
    return {
      productId,
      active: true,
      expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
      lastVerified: new Date(Date.now()).toISOString(),
    };
  }

  return {
    getProducts: () => translateErrors(loadProducts),

    buy: (productId) =>
      translateErrors(async () => {
        const outcome = await store.purchase(productId);
        if (outcome !== 'purchased') {
          return { outcome };
        }
        // A store can list a purchase a moment after it has confirmed it.
        const entitlement = await loadEntitlement();
        return entitlement ? { outcome, entitlement } : { outcome: 'pending' };
      }),

    restore: () =>
      translateErrors(async () => {
        await store.synchronizePurchases();
        return loadEntitlement();
      }),

    getEntitlement: () => translateErrors(loadEntitlement),

    addPurchaseListener: shareNativeListener((listener) =>
      store.setPurchaseListener(listener),
    ),

    openSubscriptionManagement: () =>
      translateErrors(() => store.openManagement()),
  };
}
