import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { HeaderBar } from '../../../components/layout/HeaderBar';
import { MenuSheet, type MenuItem } from '../../../components/modals/MenuSheet';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { formatByteCount, isolateText } from '../../../utils/formatting';
import { MEDIA_TYPE_NAMES, SIDE_TITLES } from '../../../utils/labels';
import type { ViewerControlProps } from './ViewerTools';

export const ViewerHeader = observer(function ViewerHeader({
  store,
  media,
  actions,
}: ViewerControlProps): JSX.Element {
  const navigation = useNavigation();
  const date = useDateFormatter().formatDateTime(media.capturedAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, checkId, side } = media;

  const menuItems: MenuItem[] = [
    {
      title: 'Export',
      subtitle: `${media.width} × ${media.height} · ${formatByteCount(media.fileSize)}`,
      icon: 'tray-arrow-down',
      isDisabled: media.filePath === null,
      onPress: () => actions.open('export', [id]),
    },
    {
      title: 'Move',
      subtitle: 'To another side, Check or profile',
      icon: 'folder-move-outline',
      onPress: () => actions.open('move', [id]),
    },
    {
      title: 'Open its Check',
      icon: 'text-box-outline',
      onPress: () =>
        navigation.navigate('CheckDetail', { checkId, side }, { pop: true }),
    },
  ];

  return (
    <>
      <HeaderBar
        title={`${isolateText(media.profileName)} · ${SIDE_TITLES[side]}`}
        subtitle={`${date} · ${store.position} of ${store.window.value?.totalCount}`}
        trailing={
          <IconButton
            label="More actions"
            icon="dots-horizontal"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={MEDIA_TYPE_NAMES[media.type]}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
});
