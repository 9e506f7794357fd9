import type { Entitlement } from '../../types/records';

export type Tier = 'free' | 'paid' | 'lapsed';

/**
 * What needs Otolog Plus. Capturing, reading, playing, exporting and deleting
 * are absent: they work in every tier and in every existing profile.
 */
export const PLUS_FEATURES = [
  'extraProfile',
  'annotation',
  'voiceNote',
  'comparison',
  'narration',
  'report',
  'sync',
] as const;

export type PlusFeature = (typeof PLUS_FEATURES)[number];

export class FeatureLockedError extends Error {
  constructor(feature: PlusFeature, tier: Tier) {
    super(`feature "${feature}" needs the paid tier, got tier "${tier}"`);
    this.name = 'FeatureLockedError';
  }
}

/**
 * Ignores `expiresAt`: a subscription renews while the phone is offline, so
 * only the store's answer may end it.
 */
export function getTier(entitlement: Entitlement | null): Tier {
  if (!entitlement) {
    return 'free';
  }
  return entitlement.active ? 'paid' : 'lapsed';
}

export function listAllowedFeatures(tier: Tier): readonly PlusFeature[] {
  return tier === 'paid' ? PLUS_FEATURES : [];
}
