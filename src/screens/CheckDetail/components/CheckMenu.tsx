import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { MenuSheet, type MenuItem } from '../../../components/modals/MenuSheet';
import { ProfileAvatar } from '../../../components/profiles/ProfileAvatar';
import { useMicrophoneStore, useProfileStore } from '../../../hooks/storeHooks';
import { DELETED_RETENTION_DAYS } from '../../../types/limits';
import { formatCount } from '../../../utils/formatting';
import type { CheckDetailStore } from '../../../stores/records/CheckDetailStore';
import type { Check } from '../../../types/records';

interface CheckMenuProps {
  store: CheckDetailStore;
  check: Check;
  onDelete: () => void;
}

export const CheckMenu = observer(function CheckMenu({
  store,
  check,
  onDelete,
}: CheckMenuProps): JSX.Element {
  const { profiles } = useProfileStore();
  const microphone = useMicrophoneStore();
  const [overlay, setOverlay] = useState<'menu' | 'profiles' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const { left = 0, right = 0, other = 0 } = store.mediaCounts.value ?? {};
  const mediaCount = left + right + other;
  const hasOtherProfile = profiles.length > 1;

  const menuItems: MenuItem[] = [
    {
      title: 'Select items',
      icon: 'checkbox-multiple-marked-circle-outline',
      isDisabled: mediaCount === 0,
      onPress: () => store.selection.start(),
    },
    {
      title: 'Swap left and right',
      icon: 'swap-horizontal',
      isDisabled: left + right === 0,
      onPress: store.swapSides,
    },
    {
      title: 'Move to another profile',
      subtitle: hasOtherProfile ? undefined : 'There is only one profile',
      icon: 'account-arrow-right-outline',
      isDisabled: !hasOtherProfile,
      onPress: () => setOverlay('profiles'),
    },
    {
      title: 'Delete Check',
      icon: 'trash-can-outline',
      isDanger: true,
      onPress: () => {
        // A voice note that is saved after the deletion would restore the Check.
        microphone.stop();
        setOverlay('delete');
      },
    },
  ];
  const profileItems = profiles.map((profile, profileIndex): MenuItem => ({
    title: profile.name,
    leading: <ProfileAvatar name={profile.name} profileIndex={profileIndex} />,
    value: profile.id === check.profileId ? 'Current' : undefined,
    isDisabled: profile.id === check.profileId,
    onPress: () => store.moveToProfile(check, profile),
  }));
  const contents =
    mediaCount > 0 ? `Its ${formatCount(mediaCount, 'item')} and` : 'Its';

  return (
    <>
      <IconButton
        label="More actions"
        icon="dots-horizontal"
        onPress={() => {
          Keyboard.dismiss();
          setOverlay('menu');
        }}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title="This Check"
          items={menuItems}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'profiles' && (
        <MenuSheet
          title="Move this Check to"
          items={profileItems}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this Check?"
          message={`${contents} notes are deleted with it. You can restore it from Recently deleted for ${DELETED_RETENTION_DAYS} days.`}
          confirmLabel="Delete Check"
          isDanger
          onConfirm={() => {
            closeOverlay();
            onDelete();
          }}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
});
