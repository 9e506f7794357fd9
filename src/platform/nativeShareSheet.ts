import Share from 'react-native-share';
import { convertPathToUri } from './conversions';
import type { ShareSheet } from '../services/ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareFiles(files) {
      const [{ mimeType }] = files;
      const hasOneType = files.every((file) => file.mimeType === mimeType);
      const urls = files.map((file) => convertPathToUri(file.path));
      const { success } = await Share.open({
        // For `urls`, Android omits the apps that accept only one file.
        ...(urls.length === 1 ? { url: urls[0] } : { urls }),
        type: hasOneType ? mimeType : '*/*',
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },
  };
}
