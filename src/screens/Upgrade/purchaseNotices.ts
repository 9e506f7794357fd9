import type { IconName } from '../../components/AppIcon';
import type { PurchaseNotice } from '../../stores/subscription/PurchaseStore';

interface NoticeContent {
  icon: IconName;
  title: string;
  subtitle: string;
}

export const PURCHASE_NOTICES: Record<
  PurchaseNotice | 'pending' | 'lapsed',
  NoticeContent
> = {
  offline: {
    icon: 'wifi-off',
    title: 'Can’t reach the store',
    subtitle: 'Connect to the internet, then try again.',
  },
  storeFailure: {
    icon: 'alert-outline',
    title: 'The store couldn’t finish',
    subtitle: 'Your plan hasn’t changed. Try again.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    title: 'Purchase cancelled',
    subtitle: 'You weren’t charged.',
  },
  nothingToRestore: {
    icon: 'restore',
    title: 'No active subscription found',
    subtitle: 'Check that this phone uses the store account you paid with.',
  },
  pending: {
    icon: 'clock-outline',
    title: 'Waiting for approval',
    subtitle: 'Plus turns on once the store confirms.',
  },
  lapsed: {
    icon: 'history',
    title: 'Your subscription has ended',
    subtitle: 'Everything you made is still here to view, play and export.',
  },
};
