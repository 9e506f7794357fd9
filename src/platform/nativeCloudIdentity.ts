import { NitroModules } from 'react-native-nitro-modules';
import type { CloudSecret } from '../../modules/otolog-native/src/CloudSecret.nitro';
import type { CloudIdentity } from '../services/CloudIdentity';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const SECRET_BYTE_COUNT = 32;

function generateSecret(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

export function createNativeCloudIdentity(): CloudIdentity {
  const cloudSecret =
    NitroModules.createHybridObject<CloudSecret>('CloudSecret');
  return {
    getToken: async () =>
      (await cloudSecret.getOrCreateSecret(generateSecret())) ?? null,
  };
}
