/** The only address that the simulator and the relay bind or send to. */
export const LOOPBACK_ADDRESS = '127.0.0.1';

export const STANDARD_PORTS = {
  controlPort: 10005,
  videoPort: 10006,
  statusPort: 10007,
} as const;
