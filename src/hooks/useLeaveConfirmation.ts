import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

interface AutosaveOptions {
  /** Resolves to whether the work is saved, which makes the dialog needless. */
  save?: () => Promise<boolean>;
  /** Runs after a confirmation, before the screen closes. */
  discard?: () => Promise<void>;
}

interface LeaveConfirmation {
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Keeps the screen open while `hasUnsavedWork`. Returns the handlers of a
 * confirmation dialog after an attempt to leave, otherwise `null`.
 */
export function useLeaveConfirmation(
  hasUnsavedWork: boolean,
  { save, discard }: AutosaveOptions = {},
): LeaveConfirmation | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await save?.()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return {
    onConfirm: async () => {
      setBlockedAction(undefined);
      await discard?.();
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(undefined),
  };
}
