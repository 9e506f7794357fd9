import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, type JSX } from 'react';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import type { AnnotateStore } from '../../../stores/annotations/AnnotateStore';

/** Closes the screen after a save, and asks before it closes without one. */
export const LeaveGuard = observer(function LeaveGuard({
  store,
}: {
  store: AnnotateStore;
}): JSX.Element | null {
  const navigation = useNavigation();
  const confirmation = useLeaveConfirmation(store.hasUnsavedMarks);
  const isSaved = store.saveStatus === 'saved';

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!confirmation) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="The changes to this photo’s marks haven’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDanger
      {...confirmation}
    />
  );
});
