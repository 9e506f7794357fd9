import { formatCount } from '../../utils/formatting';
import { LeaveOtoscopeWifiLink } from '../LeaveOtoscopeWifiLink';
import { MenuSheet } from '../MenuSheet';
import type {
  MediaActionRequest,
  MediaActionStore,
  SendMethod,
} from '../../stores/records/MediaActionStore';
import type { IconName } from '../AppIcon';
import type { JSX } from 'react';

interface SendOption {
  method: SendMethod;
  title: string;
  icon: IconName;
}

const SHARE_OPTIONS: SendOption[] = [
  { method: 'share', title: 'Choose an app', icon: 'share-variant-outline' },
];

const EXPORT_OPTIONS: SendOption[] = [
  { method: 'saveToPhotos', title: 'Save to Photos', icon: 'image-outline' },
  { method: 'saveToFiles', title: 'Save to Files', icon: 'folder-outline' },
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
  return (
    <MenuSheet
      title={`${isShare ? 'Share' : 'Export'} ${formatCount(items.length, 'item')}`}
      items={options.map(({ method, title, icon }) => ({
        title,
        icon,
        onPress: () => actions.send(method, items),
      }))}
      footer={isShare ? <LeaveOtoscopeWifiLink /> : undefined}
      onClose={actions.closeSheet}
    />
  );
}
