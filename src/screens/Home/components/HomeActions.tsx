import { useNavigation } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { FooterAction } from '../../../components/buttons/FooterAction';
import { useSnackbarStore } from '../../../hooks/storeHooks';
import { useOpenLiveView } from '../../../hooks/useOpenLiveView';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { CheckListStore } from '../../../stores/CheckListStore';
import { radius } from '../../../theme/metrics';

export function HomeActions({ profileId }: { profileId: string }): JSX.Element {
  const navigation = useNavigation();
  const snackbarStore = useSnackbarStore();
  const openLiveView = useOpenLiveView();
  const checkListStore = useScreenStore(
    (stores) => new CheckListStore(stores, profileId),
  );
  const [isCreatingCheck, setIsCreatingCheck] = useState(false);

  async function openNewCheck(): Promise<void> {
    setIsCreatingCheck(true);
    await snackbarStore.runOrReport(
      'Couldn’t create the Check. Free some storage and try again.',
      async () => {
        const check = await checkListStore.createCheck();
        navigation.navigate('CheckDetail', { checkId: check.id, isNew: true });
      },
    );
    setIsCreatingCheck(false);
  }

  return (
    <>
      <FooterAction
        label="New Check"
        icon="plus-box-outline"
        isDisabled={isCreatingCheck}
        onPress={openNewCheck}
      />
      <ActionButton
        label="Live View"
        icon="camera-iris"
        onPress={() => openLiveView()}
        style={styles.liveView}
      />
      <FooterAction
        label="Library"
        icon="image-multiple-outline"
        onPress={() => navigation.navigate('Library')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  liveView: {
    minWidth: '48%',
    maxWidth: '60%',
    minHeight: 56,
    borderRadius: radius.full,
  },
});
