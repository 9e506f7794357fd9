import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { FilterChip } from '../../../components/inputs/FilterChip';
import { ProfileChips } from '../../../components/profiles/ProfileChips';
import { ProfileNameSheet } from '../../../components/profiles/ProfileNameSheet';
import { getLockableLabel } from '../../../components/subscription/LockBadge';
import { useProfileStore } from '../../../hooks/storeHooks';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import { SCREEN_MARGIN, space } from '../../../theme/metrics';

export const ProfileSwitcher = observer(
  function ProfileSwitcher(): JSX.Element {
    const { selectedProfile, selectProfile } = useProfileStore();
    const [isAdding, setIsAdding] = useState(false);
    const addProfile = usePlusFeature('extraProfile', () => setIsAdding(true));

    return (
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <ProfileChips
            selectedId={selectedProfile?.id}
            onSelect={selectProfile}
          />
          <FilterChip
            text="Add profile"
            label={getLockableLabel('Add profile', addProfile.isLocked)}
            leading={
              <View style={styles.icon}>
                <AppIcon
                  name={addProfile.isLocked ? 'lock-outline' : 'plus'}
                  size={19}
                />
              </View>
            }
            onPress={addProfile.onPress}
          />
        </ScrollView>
        {isAdding && <ProfileNameSheet onClose={() => setIsAdding(false)} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: space.sm,
  },
  icon: { marginLeft: 6 },
});
