import { useNavigation } from '@react-navigation/native';
import { useSubscriptionStore } from './storeHooks';
import type { PlusFeature } from '../stores/subscription/tiers';

interface PlusControlProps {
  isLocked: boolean;
  onPress: () => void;
}

/**
 * Returns the props of a paid control, which opens Upgrade while it is locked.
 * The calling component must be an `observer`.
 */
export function usePlusFeature(
  feature: PlusFeature,
  onAllowedPress: () => void,
): PlusControlProps {
  const navigation = useNavigation();
  const isLocked = !useSubscriptionStore().isAllowed(feature);
  return {
    isLocked,
    onPress: isLocked
      ? () => navigation.navigate('Upgrade', { feature })
      : onAllowedPress,
  };
}
