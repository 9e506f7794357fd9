import type { StandInSettings } from './standInSettings';
import type { CloudIdentity } from '../../src/services/CloudIdentity';

export function createCloudIdentity(settings: StandInSettings): CloudIdentity {
  return {
    async getToken() {
      const { cloudAccount } = settings;
      if (cloudAccount === 'unreachable') {
        throw new Error('cloudAccount is unreachable');
      }
      return cloudAccount === 'signedOut'
        ? null
        : `development-cloud-account-token-${cloudAccount}`;
    },
  };
}
