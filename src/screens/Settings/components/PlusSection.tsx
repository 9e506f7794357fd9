import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { OtologLogo } from '../../../components/OtologLogo';
import {
  useSnackbarStore,
  useSubscriptionStore,
} from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { PurchaseStore } from '../../../stores/subscription/PurchaseStore';
import { PURCHASE_NOTICES } from '../../Upgrade/purchaseNotices';
import {
  useManageSubscription,
  useSubscriptionStatus,
} from '../../Upgrade/subscriptionHooks';
import type { JSX } from 'react';

export const PlusSection = observer(function PlusSection(): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  const snackbarStore = useSnackbarStore();
  const { tier } = useSubscriptionStore();
  const purchaseStore = useScreenStore((stores) => new PurchaseStore(stores));
  const statusText = useSubscriptionStatus();
  const manageSubscription = useManageSubscription();
  const isRestoring = purchaseStore.runningRequest === 'restore';

  async function restorePurchases(): Promise<void> {
    await purchaseStore.restore();
    const { notice, hasFailed } = purchaseStore;
    if (notice === null) {
      snackbarStore.showMessage('Otolog Plus is active.');
    } else if (hasFailed) {
      snackbarStore.showError(PURCHASE_NOTICES[notice].title, {
        label: 'Retry',
        onPress: restorePurchases,
      });
    } else {
      snackbarStore.showMessage(PURCHASE_NOTICES[notice].title);
    }
  }

  return (
    <ListGroup title="Subscription">
      <ListRow
        leading={<OtologLogo size={34} />}
        title="Otolog Plus"
        subtitle={statusText}
        onPress={() => navigation.navigate('Upgrade', {})}
      />
      <ListRow
        kind="action"
        icon="restore"
        title="Restore purchases"
        isDisabled={isRestoring}
        trailing={
          isRestoring && <ActivityIndicator aria-hidden color={palette.text} />
        }
        onPress={restorePurchases}
      />
      {tier !== 'free' && (
        <ListRow
          icon="credit-card-outline"
          title="Manage subscription"
          onPress={manageSubscription}
        />
      )}
    </ListGroup>
  );
});
