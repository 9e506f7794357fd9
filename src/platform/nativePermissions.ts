import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/Permissions';
import type {
  PermissionStatus as LibraryStatus,
  Permission,
} from 'react-native-permissions';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** `undefined` where none is needed: Android adds to MediaStore freely. */
const SYSTEM_PERMISSIONS: Record<PermissionName, Permission | undefined> = {
  microphone: Platform.select<Permission>({
    ios: PERMISSIONS.IOS.MICROPHONE,
    android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  }),
  photoLibraryAdd: Platform.select<Permission>({
    ios: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
  }),
};

async function resolveStatus(
  name: PermissionName,
  query: (permission: Permission) => Promise<LibraryStatus>,
): Promise<PermissionStatus> {
  const permission = SYSTEM_PERMISSIONS[name];
  return permission ? STATUSES[await query(permission)] : 'granted';
}

export function createNativePermissions(): Permissions {
  return {
    getStatus: (name) => resolveStatus(name, check),
    request: (name) => resolveStatus(name, request),
    openSettings: () => openSettings('application'),
  };
}
