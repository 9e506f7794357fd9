import { useNavigation } from '@react-navigation/native';
import { useSubscriptionStore } from './storeHooks';
import type { PlusFeature } from '../stores/subscription/tiers';

interface PlusControlProps {
  isLocked: boolean;
  onPress: () => void;
}

interface PlusControlOptions {
  /** False for a control that starts the microphone, which needs a new press. */
  resumesAfterUpgrade?: boolean;
}

/**
 * Returns the props of a paid control, which opens Upgrade while it is locked
 * and continues after a purchase. The calling component must be an `observer`.
 */
export function usePlusFeature(
  feature: PlusFeature,
  onAllowedPress: () => void,
  { resumesAfterUpgrade = true }: PlusControlOptions = {},
): PlusControlProps {
  const navigation = useNavigation();
  const subscriptionStore = useSubscriptionStore();
  const isLocked = !subscriptionStore.isAllowed(feature);

  function openUpgrade(): void {
    // After the first press of a double tap, the screen has lost the focus.
    if (resumesAfterUpgrade && navigation.isFocused()) {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (subscriptionStore.isAllowed(feature)) {
          onAllowedPress();
        }
      });
    }
    navigation.navigate('Upgrade', { feature });
  }

  return { isLocked, onPress: isLocked ? openUpgrade : onAllowedPress };
}
