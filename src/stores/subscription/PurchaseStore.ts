import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { BillingError, type BillingProduct } from '../../services/Billing';
import { logHandledError } from '../../utils/logging';
import type { SubscriptionStore } from './SubscriptionStore';
import type { Services } from '../../services/Services';

type StoreRequest = 'loadProducts' | 'buy' | 'restore';

/** How the last request ended, unless it changed the tier or the products. */
export type PurchaseNotice =
  BillingError['reason'] | 'cancelled' | 'nothingToRestore';

type Dependencies = Pick<Services, 'billing'> & {
  subscriptionStore: SubscriptionStore;
};

/** The user's requests to the platform's store, one at a time. */
export class PurchaseStore {
  /** Yearly first. Empty until they are loaded. */
  products: BillingProduct[] = [];
  runningRequest: StoreRequest | null = null;
  notice: PurchaseNotice | null = null;
  private selectedPeriod: BillingProduct['period'] = 'yearly';
  private lastRequest: StoreRequest = 'loadProducts';

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, products: observableRef },
      { autoBind: true },
    );
  }

  get selectedProduct(): BillingProduct | undefined {
    return (
      this.products.find(({ period }) => period === this.selectedPeriod) ??
      this.products[0]
    );
  }

  get hasFailed(): boolean {
    return this.notice === 'offline' || this.notice === 'storeFailure';
  }

  /** Also dismisses the notice, so that Retry never buys an unnamed price. */
  selectProduct(product: BillingProduct): void {
    this.selectedPeriod = product.period;
    this.notice = null;
  }

  loadProducts(): Promise<void> {
    return this.runRequest('loadProducts', async () => {
      const products = await this.dependencies.billing.getProducts();
      runInAction(() => {
        this.products = [
          ...products.filter(({ period }) => period === 'yearly'),
          ...products.filter(({ period }) => period === 'monthly'),
        ];
      });
      return products.length === 0 ? 'storeFailure' : null;
    });
  }

  async buy(): Promise<void> {
    const product = this.selectedProduct;
    if (!product) {
      return this.loadProducts();
    }
    return this.runRequest('buy', async () => {
      const { subscriptionStore } = this.dependencies;
      const outcome = await subscriptionStore.buy(product.productId);
      return outcome === 'cancelled' ? outcome : null;
    });
  }

  restore(): Promise<void> {
    return this.runRequest('restore', async () =>
      (await this.dependencies.subscriptionStore.restore())
        ? null
        : 'nothingToRestore',
    );
  }

  retry(): Promise<void> {
    return this[this.lastRequest]();
  }

  private async runRequest(
    request: StoreRequest,
    send: () => Promise<PurchaseNotice | null>,
  ): Promise<void> {
    if (this.runningRequest) {
      return;
    }
    this.runningRequest = request;
    this.lastRequest = request;
    this.notice = null;
    const notice = await send().catch((error: unknown) => {
      logHandledError(error);
      return error instanceof BillingError ? error.reason : 'storeFailure';
    });
    runInAction(() => {
      this.runningRequest = null;
      this.notice = notice;
    });
  }
}
