import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { OtologLogo } from '../../components/OtologLogo';
import { FeatureCard } from '../../components/subscription/FeatureCard';
import { useSubscriptionStore } from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { PurchaseStore } from '../../stores/subscription/PurchaseStore';
import { space } from '../../theme/metrics';
import { FeatureList } from './components/FeatureList';
import { PlanPicker } from './components/PlanPicker';
import { PurchaseActions } from './components/PurchaseActions';
import { PURCHASE_NOTICES } from './purchaseNotices';
import {
  useManageSubscription,
  useSubscriptionStatus,
} from './subscriptionHooks';
import type { ScreenProps } from '../../navigation/routes';

/** In a shorter window, relative to the text size, the actions come first. */
const MIN_HEIGHT_FOR_FOOTER = 640;

export const UpgradeScreen = observer(function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<'Upgrade'>): JSX.Element {
  const { tier } = useSubscriptionStore();
  const purchaseStore = useScreenStore((stores) => new PurchaseStore(stores));
  const statusText = useSubscriptionStatus();
  const manageSubscription = useManageSubscription();
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const isPaid = tier === 'paid';

  useEffect(() => {
    if (!isPaid) {
      void purchaseStore.loadProducts();
    }
  }, [isPaid, purchaseStore]);

  const actions = (
    <View style={styles.actions}>
      {isPaid ? (
        <ActionButton label="Continue" onPress={() => navigation.goBack()} />
      ) : (
        <>
          <PlanPicker purchaseStore={purchaseStore} />
          <PurchaseActions purchaseStore={purchaseStore} />
        </>
      )}
      <View style={styles.links}>
        <TextButton
          label={isPaid ? 'Manage subscription' : 'Restore purchases'}
          isDisabled={purchaseStore.runningRequest !== null}
          onPress={isPaid ? manageSubscription : purchaseStore.restore}
        />
        <TextButton
          label="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <TextButton
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </View>
    </View>
  );

  return (
    <ScreenLayout
      header={
        <HeaderBar
          leading={
            <IconButton
              label="Close"
              icon="close"
              onPress={() => navigation.goBack()}
            />
          }
        />
      }
      footer={hasFooter && actions}
    >
      <View style={styles.offer}>
        <FeatureCard
          title={isPaid ? 'You have Otolog Plus' : 'Otolog Plus'}
          titleVariant="heading"
          subtitle={isPaid ? statusText : 'Follow every ear in the family.'}
          leading={<OtologLogo size={52} />}
        />
        {!hasFooter && actions}
        {tier === 'lapsed' && (
          <ListGroup>
            <ListRow {...PURCHASE_NOTICES.lapsed} />
          </ListGroup>
        )}
        <FeatureList
          highlightedFeature={route.params.feature}
          isUnlocked={isPaid}
        />
      </View>
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  offer: { gap: 10 },
  actions: { gap: 10 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -space.sm,
  },
});
