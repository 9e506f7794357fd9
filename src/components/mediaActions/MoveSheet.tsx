import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { useProfileStore } from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { MoveStore } from '../../stores/records/MoveStore';
import { space } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';
import { SIDE_SEGMENTS } from '../../utils/labels';
import { ActionButton } from '../buttons/ActionButton';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { CheckChoiceList } from '../lists/CheckChoiceList';
import { GroupLabel } from '../lists/GroupLabel';
import { BottomSheet } from '../modals/BottomSheet';
import { ProfileChips } from '../profiles/ProfileChips';
import type { MediaSummary } from '../../types/summaries';
import type { JSX } from 'react';

const SAME_SIDE = { value: 'same', label: 'Keep' } as const;

interface MoveSheetProps {
  items: MediaSummary[];
  onMoved: () => void;
  onClose: () => void;
}

export const MoveSheet = observer(function MoveSheet({
  items,
  onMoved,
  onClose,
}: MoveSheetProps): JSX.Element {
  const store = useScreenStore((stores) => new MoveStore(stores, items));
  const { profiles } = useProfileStore();

  async function moveItems(): Promise<void> {
    onClose();
    if (await store.move()) {
      onMoved();
    }
  }

  return (
    <BottomSheet
      title={`Move ${formatCount(items.length, 'item')}`}
      onClose={onClose}
      footer={
        <ActionButton
          label="Move here"
          isDisabled={!store.canMove}
          onPress={moveItems}
        />
      }
    >
      <GroupLabel text="Side" />
      <SegmentedControl
        label="Side"
        segments={[
          ...(store.hasMixedSides ? [SAME_SIDE] : []),
          ...SIDE_SEGMENTS,
        ]}
        selectedValue={store.side ?? SAME_SIDE.value}
        onSelect={(value) =>
          store.selectSide(value === SAME_SIDE.value ? undefined : value)
        }
      />
      {profiles.length > 1 && (
        <>
          <GroupLabel text="Profile" />
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Profile"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.profiles}
          >
            <ProfileChips
              selectedId={store.profileId}
              onSelect={store.selectProfile}
            />
          </ScrollView>
        </>
      )}
      <GroupLabel text="Check" />
      <CheckChoiceList
        key={store.profileId}
        profileId={store.profileId}
        selectedCheckId={store.checkId}
        currentCheckId={store.sourceCheckId}
        newCheckSubtitle="Dated by the earliest item"
        onSelect={(check) => store.selectCheck(check?.id ?? null)}
      />
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  profiles: { gap: space.sm },
});
