import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { DiscardDialog } from './DiscardDialog';
import type { NarrationStore } from '../../../stores/narration/NarrationStore';
import type { StyleProp, ViewStyle } from 'react-native';

export const RecordAgainButton = observer(function RecordAgainButton({
  store,
  style,
}: {
  store: NarrationStore;
  style?: StyleProp<ViewStyle>;
}): JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        label="Record again"
        variant="secondary"
        isDisabled={store.isCreatingVideo}
        onPress={() =>
          store.hasUnsentNarration ? setIsConfirming(true) : store.discard()
        }
        style={style}
      />
      {isConfirming && (
        <DiscardDialog
          onConfirm={store.discard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
});
