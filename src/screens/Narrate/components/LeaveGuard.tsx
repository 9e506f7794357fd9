import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { DiscardDialog } from './DiscardDialog';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';

/** Asks before the screen closes on a narration that was not exported. */
export const LeaveGuard = observer(function LeaveGuard({
  store,
}: {
  store: NarrationStore;
}): JSX.Element | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(store.hasUnsentNarration, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
});
