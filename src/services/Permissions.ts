export type PermissionName = 'microphone' | 'photoLibraryAdd';

/** `denied` can be requested again; `blocked` needs system Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in system Settings. */
  openSettings(): Promise<void>;
}
