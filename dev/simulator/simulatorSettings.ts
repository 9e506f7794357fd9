import { z } from 'zod';
import { FIRMWARES } from './firmwares';
import { OTHER_FAMILIES } from './otherFamilies';
import type { FirmwareName } from './firmwares';
import type { FamilyName } from './otherFamilies';

export const FIRMWARE_NAMES = Object.keys(FIRMWARES) as FirmwareName[];
export const FAMILY_NAMES = [
  'i4season',
  ...Object.keys(OTHER_FAMILIES),
] as FamilyName[];

const probability = z.number().min(0).max(1);

export const simulatorSettingsSchema = z.strictObject({
  firmware: z.enum(FIRMWARE_NAMES).default('HKV41B'),
  family: z.enum(FAMILY_NAMES).default('i4season'),
  isPoweredOn: z.boolean().default(true),
  /** Suspends video without forgetting the client. */
  isStalled: z.boolean().default(false),
  /** False answers identity requests but ignores start requests. */
  hasPicture: z.boolean().default(true),
  isIdentityMalformed: z.boolean().default(false),
  framesPerSecond: z.number().positive().max(1000).default(17),
  /** Per video packet. */
  lossRate: probability.default(0),
  duplicateRate: probability.default(0),
  isReordering: z.boolean().default(false),
  batteryPercent: z.int().min(0).max(100).default(82),
  /** The clockwise rotation that the accelerometer asks for. */
  uprightDegrees: z.number().default(0),
  isProbeVertical: z.boolean().default(false),
});

export type SimulatorSettings = z.output<typeof simulatorSettingsSchema>;

export const DEFAULT_SIMULATOR_SETTINGS = simulatorSettingsSchema.parse({});
