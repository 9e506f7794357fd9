import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_VIDEO_MEGABYTES,
} from '../../../media/import/importLimits';
import { formatCount } from '../../../utils/formatting';
import type { ImportFailureReason } from '../../../media/import/ImportError';
import type { ImportResult } from '../../../media/import/MediaImporter';
import type { JSX } from 'react';

const EXPLANATIONS: Record<ImportFailureReason, string> = {
  empty: 'The file is empty.',
  tooLarge: `Too large. The limit is ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels for a photo, and ${MAX_VIDEO_MEGABYTES / 1000} GB for a video.`,
  incomplete: 'Part of the file is missing. Download or copy it again.',
  unreadable: 'The file is damaged, or Otolog can’t read its format.',
  storageFull: 'Not enough storage. Free some and import it again.',
  notSaved: 'It couldn’t be saved. Free some storage and import it again.',
};

export function ImportFailureDialog({
  result: { importedCount, failures },
  onClose,
}: {
  result: ImportResult;
  onClose: () => void;
}): JSX.Element {
  return (
    <ConfirmDialog
      title={`Couldn’t import ${formatCount(failures.length, 'file')}`}
      message={
        importedCount > 0
          ? `Imported ${formatCount(importedCount, 'other item')}.`
          : 'Nothing was added to this Check.'
      }
      confirmLabel="OK"
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}
    >
      {failures.map(({ fileName, reason }, index) => (
        <View key={index}>
          <AppText variant="labelStrong">{fileName}</AppText>
          <AppText variant="caption" tone="textMuted">
            {EXPLANATIONS[reason]}
          </AppText>
        </View>
      ))}
    </ConfirmDialog>
  );
}
