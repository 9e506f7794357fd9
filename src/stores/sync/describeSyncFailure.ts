import {
  hasErrorCode,
  SignedOutError,
  UnreachableError,
} from '../../sync/syncErrors';
import { FeatureLockedError } from '../subscription/tiers';

export const SIGNED_OUT_MESSAGE =
  "Sign in to your device's cloud account to sync";

/** Explains why a request that the user made failed, and what to do. */
export function describeSyncFailure(error: unknown): string {
  if (error instanceof SignedOutError) {
    return `${SIGNED_OUT_MESSAGE}.`;
  }
  if (error instanceof UnreachableError) {
    return 'Can’t reach Otolog’s server. Check your internet connection and try again.';
  }
  if (hasErrorCode(error, 'invalidPairingCode')) {
    return 'That code is wrong, used or expired. Check it, or get a new one on the other device.';
  }
  if (hasErrorCode(error, 'spaceChanged')) {
    return 'Nothing was deleted. The data this device synced with is already gone, or belongs to another cloud account or device.';
  }
  if (error instanceof FeatureLockedError) {
    return 'Otolog Plus has ended. Renew it to link a device.';
  }
  if (hasErrorCode(error, 'rateLimited')) {
    return 'Too many attempts. Try again in an hour.';
  }
  return 'Something went wrong. Try again in a moment.';
}
