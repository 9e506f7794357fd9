import { StackActions, useNavigation } from '@react-navigation/native';
import { ActionButton } from '../buttons/ActionButton';
import { StatusPanel } from '../status/StatusPanel';
import type { PlusFeature } from '../../stores/subscription/tiers';
import type { JSX } from 'react';

interface LockedFeaturePanelProps {
  feature: PlusFeature;
  title: string;
}

/** Fills a paid screen whose store refused to open without Otolog Plus. */
export function LockedFeaturePanel({
  feature,
  title,
}: LockedFeaturePanelProps): JSX.Element {
  const navigation = useNavigation();
  return (
    <StatusPanel
      icon="lock-outline"
      title={title}
      message="Everything you have saved stays yours to view and export."
      fillsSpace
    >
      <ActionButton
        label="See Otolog Plus"
        onPress={() =>
          navigation.dispatch(StackActions.replace('Upgrade', { feature }))
        }
      />
    </StatusPanel>
  );
}
