import { observer } from 'mobx-react-lite';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import type { CheckTextStore } from '../../../stores/records/CheckTextStore';
import type { JSX } from 'react';

/** Saves before the screen closes, and asks when that is not possible. */
export const UnsavedTextGuard = observer(function UnsavedTextGuard({
  texts,
}: {
  texts: CheckTextStore;
}): JSX.Element | null {
  const confirmation = useLeaveConfirmation(texts.hasUnsavedText, {
    save: async () => {
      await texts.save();
      return !texts.hasUnsavedText;
    },
    discard: texts.discardUnsavedText,
  });

  if (!confirmation) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message={
        texts.hasSaveFailed
          ? 'What you typed last couldn’t be saved.'
          : 'What you typed is too long to save. Shorten it to keep it.'
      }
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDanger
      {...confirmation}
    />
  );
});
