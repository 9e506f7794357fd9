import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { CheckChoiceList } from '../../../components/lists/CheckChoiceList';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { ProfileChips } from '../../../components/profiles/ProfileChips';
import { useProfileStore } from '../../../hooks/storeHooks';
import { space } from '../../../theme/metrics';
import type { TargetStore } from '../../../stores/liveView/TargetStore';
import type { Check } from '../../../types/records';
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

  function selectCheck(check: Check | null): void {
    if (check) {
      target.selectCheck(check);
    } else {
      target.selectNewCheck();
    }
    onClose();
  }

  return (
    <BottomSheet title="Save captures to" onClose={onClose}>
      {profiles.length > 1 && (
        <View role="radiogroup" aria-label="Profile" style={styles.profiles}>
          <ProfileChips
            selectedId={profileId}
            onSelect={target.selectProfile}
          />
        </View>
      )}
      {profileId !== undefined && (
        <CheckChoiceList
          key={profileId}
          profileId={profileId}
          selectedCheckId={target.check && target.check.id}
          newCheckSubtitle="Starts with your next capture"
          onSelect={selectCheck}
        />
      )}
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  profiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
