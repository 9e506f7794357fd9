import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { CheckTextStore } from '../../../stores/records/CheckTextStore';

/** Saves before the screen closes, and asks when that is not possible. */
export const UnsavedTextGuard = observer(function UnsavedTextGuard({
  texts,
}: {
  texts: CheckTextStore;
}): JSX.Element | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(texts.hasUnsavedText, async ({ data }) => {
    await texts.save();
    if (texts.hasUnsavedText) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  if (!blockedAction) {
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
      onConfirm={async () => {
        setBlockedAction(undefined);
        await texts.discardUnsavedText();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
});
