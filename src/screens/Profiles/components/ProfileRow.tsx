import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { ProfileAvatar } from '../../../components/profiles/ProfileAvatar';
import { ProfileNameSheet } from '../../../components/profiles/ProfileNameSheet';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { ProfileRecordsStore } from '../../../stores/settings/ProfileRecordsStore';
import { formatRecordCounts } from '../../../utils/formatRecordCounts';
import { DeleteProfileDialog } from './DeleteProfileDialog';
import type { Profile } from '../../../types/records';

interface ProfileRowProps {
  profile: Profile;
  profileIndex: number;
}

export const ProfileRow = observer(function ProfileRow({
  profile,
  profileIndex,
}: ProfileRowProps): JSX.Element {
  const recordsStore = useScreenStore(
    (stores) => new ProfileRecordsStore(stores, profile.id),
  );
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const counts = recordsStore.counts.value;

  return (
    <>
      <ListRow
        leading={
          <ProfileAvatar name={profile.name} profileIndex={profileIndex} />
        }
        title={profile.name}
        subtitle={counts && (formatRecordCounts(counts) || 'No Checks yet')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={profile.name}
          onClose={closeOverlay}
          items={[
            {
              icon: 'pencil-outline',
              title: 'Rename',
              onPress: () => setOverlay('rename'),
            },
            {
              icon: 'delete-outline',
              title: 'Delete profile',
              isDanger: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <ProfileNameSheet profile={profile} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteProfileDialog
          name={profile.name}
          counts={counts}
          onCancel={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            void recordsStore.deleteProfile();
          }}
        />
      )}
    </>
  );
});
