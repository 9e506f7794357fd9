import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  convertPathToUri,
  convertUriToPath,
  getLastPathComponent,
} from './conversions';
import type { PhotoLibrary, PickedMedia } from '../services/PhotoLibrary';
import type { Timestamp } from '../types/records';
import type { Asset, ImagePickerResponse } from 'react-native-image-picker';

function launchPicker(includeExtra: boolean): Promise<ImagePickerResponse> {
  return launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit: 0,
    includeExtra,
    // iOS converts HEIC to JPEG only with both of these. On Android a `quality`
    // below 1 would decode and recompress every photo at its full size.
    assetRepresentationMode: 'compatible',
    quality: Platform.OS === 'ios' ? 0.9 : 1,
  });
}

/** The picker writes `+0100`, and `Date.parse` is specified for `+01:00`. */
function parseTimestamp(timestamp: string | undefined): Timestamp | null {
  const timeMs = Date.parse(
    timestamp?.replace(/([+-]\d\d)(\d\d)$/, '$1:$2') ?? '',
  );
  // A video without a date reports the year 1904.
  return timeMs > 0 ? new Date(timeMs).toISOString() : null;
}

function convertAsset({ uri, fileName, type, timestamp }: Asset): PickedMedia {
  if (!uri?.startsWith('file://')) {
    throw new Error(`The picker made no local copy of ${fileName}`);
  }
  const path = convertUriToPath(uri);
  return {
    path,
    fileName: fileName ?? getLastPathComponent(path),
    type: type?.startsWith('video/') ? 'video' : 'photo',
    capturedAt: parseTimestamp(timestamp),
  };
}

export function createNativePhotoLibrary(): PhotoLibrary {
  return {
    async pickMedia() {
      let response = await launchPicker(true);
      if (response.errorCode === 'permission') {
        // Only the capture times need access to the whole library.
        response = await launchPicker(false);
      }
      if (response.errorCode) {
        throw new Error(
          `The picker failed with ${response.errorCode}: ${response.errorMessage}`,
        );
      }
      return (response.assets ?? []).map(convertAsset);
    },

    async saveMedia(path, type) {
      await CameraRoll.saveAsset(convertPathToUri(path), { type });
    },
  };
}
