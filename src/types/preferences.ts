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
});

export type Preferences = z.infer<typeof preferencesSchema>;
