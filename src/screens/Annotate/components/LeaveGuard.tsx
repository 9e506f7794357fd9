import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { AnnotateStore } from '../../../stores/annotations/AnnotateStore';

/** Closes the screen after a save, and asks before it closes without one. */
export const LeaveGuard = observer(function LeaveGuard({
  store,
}: {
  store: AnnotateStore;
}): JSX.Element | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isSaved = store.saveStatus === 'saved';

  usePreventRemove(store.hasUnsavedMarks, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="The changes to this photo’s marks haven’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDanger
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
});
