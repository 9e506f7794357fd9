import { useState, type JSX } from 'react';
import { formatCount } from '../../utils/formatting';
import { SegmentedControl, type Segment } from '../inputs/SegmentedControl';
import { LeaveOtoscopeWifiLink } from '../LeaveOtoscopeWifiLink';
import { MenuSheet } from '../modals/MenuSheet';
import type { SendMethod } from '../../stores/records/ExportStore';
import type {
  MediaActionRequest,
  MediaActionStore,
  PhotoVersion,
} from '../../stores/records/MediaActionStore';
import type { IconName } from '../AppIcon';

interface SendOption {
  method: SendMethod;
  title: string;
  icon: IconName;
}

const SHARE_OPTIONS: SendOption[] = [
  { method: 'share', title: 'Choose an app', icon: 'share-variant-outline' },
];

export const EXPORT_OPTIONS: SendOption[] = [
  { method: 'saveToPhotos', title: 'Save to Photos', icon: 'image-outline' },
  { method: 'saveToFiles', title: 'Save to Files', icon: 'folder-outline' },
];

const PHOTO_VERSIONS: Segment<PhotoVersion>[] = [
  { value: 'marked', label: 'With marks' },
  { value: 'original', label: 'Original' },
];

interface SendSheetProps {
  request: MediaActionRequest;
  actions: MediaActionStore;
}

/** The choices of Share and of Export. */
export function SendSheet({
  request: { action, items },
  actions,
}: SendSheetProps): JSX.Element {
  const isShare = action === 'share';
  const options = isShare ? SHARE_OPTIONS : EXPORT_OPTIONS;
  const [version, setVersion] = useState<PhotoVersion>('marked');
  return (
    <MenuSheet
      title={`${isShare ? 'Share' : 'Export'} ${formatCount(items.length, 'item')}`}
      items={options.map(({ method, title, icon }) => ({
        title,
        icon,
        onPress: () => actions.send(method, items, version),
      }))}
      header={
        items.some(({ hasAnnotations }) => hasAnnotations) && (
          <SegmentedControl
            label="Photos with marks"
            segments={PHOTO_VERSIONS}
            selectedValue={version}
            onSelect={setVersion}
          />
        )
      }
      footer={isShare ? <LeaveOtoscopeWifiLink /> : undefined}
      onClose={actions.closeSheet}
    />
  );
}
