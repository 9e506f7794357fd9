import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useConnectionStore } from './storeHooks';
import type { LiveViewParams } from '../navigation/routes';

/** Returns a function that opens Live View, through Connect when it is due. */
export function useOpenLiveView(): (params?: LiveViewParams) => void {
  const navigation = useNavigation();
  const connectionStore = useConnectionStore();
  return useCallback(
    (params = {}) =>
      connectionStore.needsConnectionCheck
        ? navigation.navigate('Connect', { liveView: params })
        : navigation.navigate('LiveView', params),
    [connectionStore, navigation],
  );
}
