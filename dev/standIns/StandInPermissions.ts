import { updateSettings } from './standInSettings';
import type { StandInSettings } from './standInSettings';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';

/** As on iOS, a refused request blocks the permission. */
export class StandInPermissions implements Permissions {
  settingsOpenCount = 0;

  constructor(private readonly settings: StandInSettings) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    const setting = this.settings[name];
    return setting === 'granted' || setting === 'blocked' ? setting : 'denied';
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    const setting = this.settings[name];
    const isGranted = setting === 'granted' || setting === 'grantOnRequest';
    const status = isGranted ? 'granted' : 'blocked';
    updateSettings(this.settings, { [name]: status });
    return status;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
