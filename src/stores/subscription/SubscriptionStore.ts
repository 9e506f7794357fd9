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
import type { Services } from '../../services/Services';
import type { Entitlement } from '../../types/records';
import type { Unsubscribe } from '../../types/tasks';

type Dependencies = Pick<Services, 'billing' | 'systemControls'> & {
  database: Database;
};

/** The user's tier, from the cached entitlement and the platform's store. */
export class SubscriptionStore {
  entitlement: Entitlement | null = null;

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
    try {
      await this.applyStoreAnswer(
        await this.dependencies.billing.getEntitlement(),
      );
    } catch (error) {
      logHandledError(error);
    }
  }

  /** `null` means no current subscription, which lapses a cached one. */
  async applyStoreAnswer(answer: Entitlement | null): Promise<void> {
    this.entitlement =
      answer ??
      (this.entitlement && {
        ...this.entitlement,
        active: false,
        lastVerified: new Date().toISOString(),
      });
    if (this.entitlement) {
      await this.dependencies.database.entitlements.save(this.entitlement);
    }
  }
}
