import type { SimulatorSettings } from './simulatorSettings';

/** Returns a repeatable sequence of numbers in (0, 1). */
export function createSeededRandom(seed = 1): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Returns `packets` after the loss, duplication and reordering in `faults`. */
export function applyPacketFaults<Packet>(
  packets: Packet[],
  faults: Pick<
    SimulatorSettings,
    'lossRate' | 'duplicateRate' | 'isReordering'
  >,
  getRandom: () => number,
): Packet[] {
  const delivered = packets
    .filter(() => getRandom() >= faults.lossRate)
    .flatMap((packet) =>
      getRandom() < faults.duplicateRate ? [packet, packet] : [packet],
    );
  if (!faults.isReordering) {
    return delivered;
  }
  return delivered
    .map((packet) => ({ packet, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ packet }) => packet);
}
