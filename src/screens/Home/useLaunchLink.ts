import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLaunchLinkStore } from '../../hooks/storeHooks';
import { useOpenLiveView } from '../../hooks/useOpenLiveView';

/**
 * Opens Live View for a launch link. Home calls it because Home is mounted
 * exactly when the first-run screens have been passed.
 */
export function useLaunchLink(): void {
  const navigation = useNavigation();
  const openLiveView = useOpenLiveView();
  const { isLiveViewRequested, clearRequest } = useLaunchLinkStore();

  useEffect(() => {
    if (!isLiveViewRequested) {
      return;
    }
    clearRequest();
    const topRouteName = navigation.getState()?.routes.at(-1)?.name;
    if (topRouteName !== 'LiveView' && topRouteName !== 'Connect') {
      openLiveView();
    }
  }, [isLiveViewRequested, clearRequest, navigation, openLiveView]);
}
