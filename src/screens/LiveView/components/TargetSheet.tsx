import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { FilterChip } from '../../../components/FilterChip';
import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { useProfileStore } from '../../../hooks/storeHooks';
import { space } from '../../../theme/metrics';
import { TargetCheckList } from './TargetCheckList';
import type { TargetStore } from '../../../stores/liveView/TargetStore';
import type { JSX } from 'react';

interface TargetSheetProps {
  target: TargetStore;
  onClose: () => void;
}

/** Picks the profile, and picks or starts a Check. */
export const TargetSheet = observer(function TargetSheet({
  target,
  onClose,
}: TargetSheetProps): JSX.Element {
  const { profiles } = useProfileStore();
  const profileId = target.profile?.id;
  return (
    <BottomSheet title="Save captures to" onClose={onClose}>
      {profiles.length > 1 && (
        <View role="radiogroup" aria-label="Profile" style={styles.profiles}>
          {profiles.map(({ id, name }, profileIndex) => (
            <FilterChip
              key={id}
              role="radio"
              aria-checked={id === profileId}
              text={name}
              isSelected={id === profileId}
              leading={
                <ProfileAvatar name={name} profileIndex={profileIndex} />
              }
              onPress={() => target.selectProfile(id)}
            />
          ))}
        </View>
      )}
      {profileId !== undefined && (
        <TargetCheckList
          key={profileId}
          profileId={profileId}
          target={target}
          onSelect={onClose}
        />
      )}
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  profiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
