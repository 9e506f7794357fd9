import Share from 'react-native-share';
import { convertPathToUri } from './conversions';
import type { ShareSheet } from '../services/ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareFiles(files) {
      const [{ mimeType }] = files;
      const hasOneType = files.every((file) => file.mimeType === mimeType);
      await Share.open({
        urls: files.map((file) => convertPathToUri(file.path)),
        type: hasOneType ? mimeType : '*/*',
        failOnCancel: false,
      });
    },
  };
}
