import dayjs from 'dayjs';
import { reaction } from 'mobx';
import { BillingError } from '../../src/services/Billing';
import { updateSettings } from './standInSettings';
import type { StandInSettings } from './standInSettings';
import type {
  Billing,
  BillingProduct,
  PurchaseResult,
} from '../../src/services/Billing';
import type { Entitlement } from '../../src/types/records';
import type { Unsubscribe } from '../../src/types/tasks';

const PRODUCTS: Record<BillingProduct['period'], BillingProduct> = {
  monthly: {
    productId: 'app.otolog.plus.monthly',
    period: 'monthly',
    displayPrice: '£2.99',
  },
  yearly: {
    productId: 'app.otolog.plus.yearly',
    period: 'yearly',
    displayPrice: '£19.99',
  },
};

/** Changing `settings.subscription` approves, expires or revokes a purchase. */
export class StandInBilling implements Billing {
  managementOpenCount = 0;

  constructor(private readonly settings: StandInSettings) {}

  async getProducts(): Promise<BillingProduct[]> {
    this.requireStore();
    return Object.values(PRODUCTS);
  }

  async buy(productId: string): Promise<PurchaseResult> {
    const products = await this.getProducts();
    const product = products.find((item) => item.productId === productId);
    const { purchaseOutcome } = this.settings;
    if (!product || purchaseOutcome === 'fail') {
      throw new BillingError('storeFailure', `cannot buy ${productId}`);
    }
    if (purchaseOutcome === 'cancel') {
      return { outcome: 'cancelled' };
    }
    const isPending = purchaseOutcome === 'pending';
    updateSettings(this.settings, {
      subscription: isPending ? 'pending' : 'active',
      subscribedPeriod: product.period,
    });
    return isPending
      ? { outcome: 'pending' }
      : { outcome: 'purchased', entitlement: this.createEntitlement(true) };
  }

  async restore(): Promise<Entitlement | null> {
    this.requireStore();
    if (this.settings.subscription === 'restorable') {
      updateSettings(this.settings, { subscription: 'active' });
    }
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement | null> {
    this.requireStore();
    const { subscription } = this.settings;
    return subscription === 'active' || subscription === 'expired'
      ? this.createEntitlement(subscription === 'active')
      : null;
  }

  addPurchaseListener(listener: () => void): Unsubscribe {
    return reaction(
      () => this.settings.subscription,
      () => listener(),
    );
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  private createEntitlement(active: boolean): Entitlement {
    const { subscribedPeriod } = this.settings;
    const now = dayjs(Date.now());
    const expiry = active
      ? now.add(1, subscribedPeriod === 'monthly' ? 'month' : 'year')
      : now.subtract(1, 'day');
    return {
      productId: PRODUCTS[subscribedPeriod].productId,
      active,
      expiresAt: expiry.toISOString(),
      lastVerified: now.toISOString(),
    };
  }

  private requireStore(): void {
    const { storeStatus } = this.settings;
    if (storeStatus !== 'online') {
      throw new BillingError(
        storeStatus === 'offline' ? 'offline' : 'storeFailure',
        `storeStatus is ${storeStatus}`,
      );
    }
  }
}
