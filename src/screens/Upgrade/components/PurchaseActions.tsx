import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { Card } from '../../../components/layout/Card';
import { LeaveOtoscopeWifiLink } from '../../../components/LeaveOtoscopeWifiLink';
import { ListRow } from '../../../components/lists/ListRow';
import { useSubscriptionStore } from '../../../hooks/storeHooks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { PURCHASE_NOTICES } from '../purchaseNotices';
import { PERIOD_LABELS } from './PlanPicker';
import type { PurchaseStore } from '../../../stores/subscription/PurchaseStore';
import type { JSX } from 'react';

/** The outcome of the last request, the main button and the renewal terms. */
export const PurchaseActions = observer(function PurchaseActions({
  purchaseStore,
}: {
  purchaseStore: PurchaseStore;
}): JSX.Element {
  const { isPurchasePending } = useSubscriptionStore();
  const { selectedProduct, runningRequest, hasFailed } = purchaseStore;
  const notice = purchaseStore.notice ?? (isPurchasePending ? 'pending' : null);
  useAnnouncement(notice ? PURCHASE_NOTICES[notice].title : undefined);
  const buyLabel = selectedProduct
    ? `Subscribe for ${selectedProduct.displayPrice} a ${PERIOD_LABELS[selectedProduct.period].unit}`
    : 'Show prices';
  const labelByRequest = {
    loadProducts: 'Loading prices…',
    buy: 'Waiting for the store…',
    restore: 'Restoring…',
  };

  return (
    <>
      {notice && (
        <Card accessible role="alert">
          <ListRow {...PURCHASE_NOTICES[notice]} isDanger={hasFailed} />
        </Card>
      )}
      <LeaveOtoscopeWifiLink />
      {hasFailed ? (
        <ActionButton
          label="Retry"
          icon="refresh"
          onPress={purchaseStore.retry}
        />
      ) : (
        <ActionButton
          label={runningRequest ? labelByRequest[runningRequest] : buyLabel}
          variant={isPurchasePending ? 'secondary' : 'primary'}
          isBusy={runningRequest !== null}
          onPress={purchaseStore.buy}
        />
      )}
      <AppText variant="caption" tone="textMuted" isCentered>
        Renews until you cancel in your store account.{'\n'}Otolog also works
        without paying.
      </AppText>
    </>
  );
});
