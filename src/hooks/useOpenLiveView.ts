import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { LiveViewParams } from '../navigation/routes';

/** Returns a function that opens Live View, through Connect when it is due. */
export function useOpenLiveView(): (params?: LiveViewParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (params = {}) => navigation.navigate('Connect', { liveView: params }),
    [navigation],
  );
}
