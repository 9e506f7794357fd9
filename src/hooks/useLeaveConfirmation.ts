import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveConfirmation {
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Keeps the screen open while `hasUnsavedWork`. Returns the handlers of a
 * confirmation dialog after an attempt to leave, otherwise `null`.
 */
export function useLeaveConfirmation(
  hasUnsavedWork: boolean,
): LeaveConfirmation | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return {
    onConfirm: () => {
      setBlockedAction(undefined);
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(undefined),
  };
}
