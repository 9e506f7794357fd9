import dayjs from 'dayjs';
import {
  useDateFormatter,
  useSnackbarStore,
  useSubscriptionStore,
} from '../../hooks/storeHooks';

/** Returns the plan in a few words. The caller must be an `observer`. */
export function useSubscriptionStatus(): string {
  const { tier, entitlement, isPurchasePending } = useSubscriptionStore();
  const dateFormatter = useDateFormatter();
  if (isPurchasePending) {
    return 'Waiting for approval';
  }
  if (tier !== 'paid') {
    return tier === 'free'
      ? 'Compare, mark up, report and more'
      : 'Ended · your records are still here';
  }
  const expiresAt = entitlement?.expiresAt;
  return expiresAt && dayjs().isBefore(expiresAt)
    ? `Active · paid through ${dateFormatter.formatDate(expiresAt)}`
    : 'Active';
}

/** Returns a function that opens the store's subscription settings. */
export function useManageSubscription(): () => void {
  const snackbarStore = useSnackbarStore();
  const subscriptionStore = useSubscriptionStore();
  return () =>
    snackbarStore.runOrReport(
      'Couldn’t open the store. Look for Subscriptions in your store account.',
      subscriptionStore.openManagement,
    );
}
