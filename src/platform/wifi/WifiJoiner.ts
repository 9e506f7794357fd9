import type { WifiNetwork } from '../../services/WifiNetwork';

/** The part of `WifiNetwork` that react-native-wifi-reborn provides. */
export type WifiJoiner = Pick<
  WifiNetwork,
  'canScan' | 'scanNetworks' | 'joinNetwork' | 'leaveNetwork'
>;
