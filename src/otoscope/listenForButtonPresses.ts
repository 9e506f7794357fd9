import { parseButtonCounter } from './controlMessages';
import type {
  Datagram,
  OtoscopeEndpoint,
  WifiNetwork,
} from '../services/WifiNetwork';
import type { Unsubscribe } from '../types/tasks';

/**
 * Calls `onPress` for each status message whose button counter changed. The
 * first message is the baseline. Does nothing when the port cannot be bound.
 */
export function listenForButtonPresses(
  wifiNetwork: WifiNetwork,
  endpoint: OtoscopeEndpoint,
  onPress: () => void,
): Unsubscribe {
  let lastCounter: number | undefined;
  let isListening = true;

  function handleDatagram({ bytes, sourceAddress }: Datagram): void {
    const counter = parseButtonCounter(bytes);
    if (
      !isListening ||
      sourceAddress !== endpoint.host ||
      counter === undefined
    ) {
      return;
    }
    const isPressed = lastCounter !== undefined && counter !== lastCounter;
    lastCounter = counter;
    if (isPressed) {
      onPress();
    }
  }

  const pendingSocket = wifiNetwork
    .openUdpSocket({
      localPort: endpoint.statusPort,
      onDatagrams: (datagrams) => datagrams.forEach(handleDatagram),
    })
    // Another app may hold the port; video does not depend on it.
    .catch(() => undefined);

  return () => {
    isListening = false;
    void pendingSocket.then((socket) => socket?.close());
  };
}
