export const SIMULATED_SSID = 'Soulear-4F21';

export interface Firmware {
  model: string;
  /** The only start request that makes this firmware stream. */
  startForm: 'A' | 'B' | 'C';
  payloadLength: number;
  /** What the packet count field holds before a frame's last packet. */
  countField: 'count' | 'zero' | 'index';
  /** Zero bytes after the JPEG's end marker. */
  paddingLength: number;
}

/** Together these cover every documented variation of the wire format. */
export const FIRMWARES = {
  HKV41B: {
    model: 'BK7231U-XRH-FBPRO',
    startForm: 'A',
    payloadLength: 1456,
    countField: 'count',
    paddingLength: 0,
  },
  HFNVB10B: {
    model: 'BK7231U-XRH-FBPRO',
    startForm: 'B',
    payloadLength: 1280,
    countField: 'zero',
    paddingLength: 3,
  },
  HKV48B: {
    model: 'BK7231U-XRH-FBPRO',
    startForm: 'C',
    payloadLength: 1400,
    countField: 'index',
    paddingLength: 0,
  },
  HXV83B: {
    model: 'BK7231U-XRH-X6-BF2013',
    startForm: 'A',
    payloadLength: 1356,
    countField: 'index',
    paddingLength: 31,
  },
} satisfies Record<string, Firmware>;

export type FirmwareName = keyof typeof FIRMWARES;
