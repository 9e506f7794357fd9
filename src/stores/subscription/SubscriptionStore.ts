import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { logHandledError } from '../../utils/logging';
import {
  FeatureLockedError,
  getTier,
  listAllowedFeatures,
  type PlusFeature,
  type Tier,
} from './tiers';
import type { Database } from '../../database/Database';
import type { PurchaseResult } from '../../services/Billing';
import type { Services } from '../../services/Services';
import type { Entitlement } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';

type Dependencies = Pick<Services, 'billing' | 'systemControls'> & {
  database: Database;
};

/** The user's tier, from the cached entitlement and the platform's store. */
export class SubscriptionStore {
  entitlement: Entitlement | null = null;
  /** The store is waiting for a payment or for a parent's approval. */
  isPurchasePending = false;
  private lastSequenceNumber = 0;
  private appliedSequenceNumber = 0;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, entitlement: observableRef },
      { autoBind: true },
    );
  }

  get tier(): Tier {
    return getTier(this.entitlement);
  }

  isAllowed(feature: PlusFeature): boolean {
    return listAllowedFeatures(this.tier).includes(feature);
  }

  /** Call it when an edit starts, so that a lapse never blocks its save. */
  assertAllowed(feature: PlusFeature): void {
    if (!this.isAllowed(feature)) {
      throw new FeatureLockedError(feature, this.tier);
    }
  }

  async load(): Promise<void> {
    const entitlement = await this.dependencies.database.entitlements.get();
    runInAction(() => {
      this.entitlement = entitlement;
    });
  }

  /** Asks the store now, on every foreground and after outside purchases. */
  start(): Unsubscribe {
    const { billing, systemControls } = this.dependencies;
    const removePurchaseListener = billing.addPurchaseListener(this.refresh);
    const removeForegroundListener = systemControls.addForegroundListener(
      (isForeground) => {
        if (isForeground) {
          void this.refresh();
        }
      },
    );
    void this.refresh();
    return () => {
      removePurchaseListener();
      removeForegroundListener();
    };
  }

  /** A failed lookup leaves the tier unchanged. */
  async refresh(): Promise<void> {
    const sequenceNumber = this.allocateSequenceNumber();
    try {
      const storeEntitlement = await this.dependencies.billing.getEntitlement();
      await this.applyEntitlement(storeEntitlement, sequenceNumber);
    } catch (error) {
      logHandledError(error);
    }
  }

  /** Rejects with `BillingError`, which leaves the tier unchanged. */
  async buy(productId: string): Promise<PurchaseResult['outcome']> {
    const result = await this.dependencies.billing.buy(productId);
    if (result.outcome === 'purchased') {
      await this.applyEntitlement(
        result.entitlement,
        this.allocateSequenceNumber(),
      );
    }
    runInAction(() => {
      this.isPurchasePending =
        result.outcome === 'pending' && this.tier !== 'paid';
    });
    return result.outcome;
  }

  /** Returns whether the tier is now paid. Rejects like `buy`. */
  async restore(): Promise<boolean> {
    const startSequenceNumber = this.allocateSequenceNumber();
    const storeEntitlement = await this.dependencies.billing.restore();
    await this.applyEntitlement(
      storeEntitlement,
      storeEntitlement?.active
        ? this.allocateSequenceNumber()
        : startSequenceNumber,
    );
    return this.tier === 'paid';
  }

  openManagement(): Promise<void> {
    return this.dependencies.billing.openSubscriptionManagement();
  }

  /**
   * Orders the store's answers. A lookup takes its number when it starts and a
   * purchase when it ends, so a slow lookup cannot undo a purchase.
   */
  private allocateSequenceNumber(): number {
    return ++this.lastSequenceNumber;
  }

  /** `null` means no current subscription, which lapses a cached one. */
  private async applyEntitlement(
    storeEntitlement: Entitlement | null,
    sequenceNumber: number,
  ): Promise<void> {
    if (sequenceNumber < this.appliedSequenceNumber) {
      return;
    }
    this.appliedSequenceNumber = sequenceNumber;
    this.entitlement =
      storeEntitlement ??
      (this.entitlement && {
        ...this.entitlement,
        active: false,
        lastVerified: new Date().toISOString(),
      });
    if (storeEntitlement?.active) {
      this.isPurchasePending = false;
    }
    if (this.entitlement) {
      // The purchase stands without the cache; the next lookup saves it again.
      await this.dependencies.database.entitlements
        .save(this.entitlement)
        .catch(logHandledError);
    }
  }
}
