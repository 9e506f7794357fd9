import type { Entitlement } from '../types/records';
import type { Unsubscribe } from '../types/tasks';

export interface BillingProduct {
  productId: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' };

/** A failed store request. It says nothing about the user's entitlement. */
export class BillingError extends Error {
  constructor(
    readonly reason: 'offline' | 'storeFailure',
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

/** The platform's store. Failed calls reject with `BillingError`. */
export interface Billing {
  getProducts(): Promise<BillingProduct[]>;
  buy(productId: string): Promise<PurchaseResult>;
  /** May ask for store credentials, so call it only on the user's request. */
  restore(): Promise<Entitlement | null>;
  /** Returns `null` when the store knows of no current subscription. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Calls `listener` when a purchase changes outside of `buy`. */
  addPurchaseListener(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
