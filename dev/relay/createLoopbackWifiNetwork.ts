import { createSimulatorTransport } from './createSimulatorTransport';
import { StandInWifiNetwork } from './StandInWifiNetwork';
import type { WifiSwitches } from './wifiSwitches';
import type { Simulator } from '../simulator/startSimulator';

/** A `WifiNetwork` for Node that reaches `simulator` over real UDP. */
export function createLoopbackWifiNetwork(
  simulator: Simulator,
  switches?: Partial<WifiSwitches>,
): StandInWifiNetwork {
  return new StandInWifiNetwork(createSimulatorTransport(simulator), switches);
}
