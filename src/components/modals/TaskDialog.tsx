import { observer } from 'mobx-react-lite';
import { ActivityIndicator } from 'react-native';
import { useTaskStore } from '../../hooks/storeHooks';
import { usePalette } from '../../hooks/usePalette';
import { ActionButton } from '../buttons/ActionButton';
import { ProgressBar } from '../status/ProgressBar';
import { DialogCard } from './DialogCard';
import type { JSX } from 'react';

/** Shows the progress of the task that `TaskStore` is running. */
export const TaskDialog = observer(function TaskDialog(): JSX.Element | null {
  const taskStore = useTaskStore();
  const palette = usePalette();
  if (taskStore.visibleTitle === null) {
    return null;
  }
  return (
    // Only the button cancels, so that a stray tap does not discard the work.
    <DialogCard title={taskStore.visibleTitle} onDismiss={() => {}}>
      {taskStore.isCancellable ? (
        <>
          <ProgressBar
            label={taskStore.visibleTitle}
            fraction={taskStore.fraction}
          />
          <ActionButton
            label="Cancel"
            variant="secondary"
            isBusy={taskStore.isCancelling}
            onPress={taskStore.cancel}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={taskStore.visibleTitle}
          size="large"
          color={palette.accent}
        />
      )}
    </DialogCard>
  );
});
