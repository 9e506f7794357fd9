import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ListGroup } from '../../components/lists/ListGroup';
import { ProfileNameSheet } from '../../components/profiles/ProfileNameSheet';
import { useProfileStore } from '../../hooks/storeHooks';
import { usePlusFeature } from '../../hooks/usePlusFeature';
import { ProfileRow } from './components/ProfileRow';

export const ProfilesScreen = observer(function ProfilesScreen(): JSX.Element {
  const { profiles } = useProfileStore();
  const [isAdding, setIsAdding] = useState(false);
  const addProfile = usePlusFeature('extraProfile', () => setIsAdding(true));

  return (
    <ScreenLayout
      header={<HeaderBar title="Profiles" />}
      footer={<ActionButton label="Add profile" icon="plus" {...addProfile} />}
    >
      <ListGroup footnote="Each profile keeps one person’s Checks. Tap a profile to rename or delete it.">
        {profiles.map((profile, profileIndex) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            profileIndex={profileIndex}
          />
        ))}
      </ListGroup>
      {isAdding && <ProfileNameSheet onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
});
