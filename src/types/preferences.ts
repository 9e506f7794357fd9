import { z } from 'zod';
import { SIDES } from './records';

/** Each field falls back to its default, so older stored values stay valid. */
export const preferencesSchema = z.object({
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(null),
  syncEnabled: z.boolean().catch(false),
  /** The last side that the user captured. */
  defaultSide: z.enum(SIDES).catch('left'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  selectedProfileId: z.string().nullable().catch(null),
  rotationDegrees: z.literal([0, 90, 180, 270]).catch(0),
  isMirrored: z.boolean().catch(false),
  /** `null` follows the default of the otoscope's model. */
  isUprightEnabled: z.boolean().nullable().catch(null),
  /** `null` follows the phone's region. */
  reportPaper: z.enum(['a4', 'letter']).nullable().catch(null),
  /** The open Check that is discarded if it is left untouched. */
  discardableCheckId: z.string().nullable().catch(null),
  /** By profile id: the Check that Live View last created by itself. */
  automaticChecks: z
    .record(
      z.string(),
      z.object({ checkId: z.string(), lastCapturedAtMs: z.number() }),
    )
    .catch({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;
