import { CheckChoiceList } from '../../../components/lists/CheckChoiceList';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { describeIneligibility } from '../compareTexts';
import type { CompareStore } from '../../../stores/compare/CompareStore';
import type { JSX } from 'react';

interface CheckPickerProps {
  store: CompareStore;
  currentCheckId: string;
  otherCheckId: string;
  onClose: () => void;
}

/** Lists every Check of the profile. One that cannot be chosen says why. */
export function CheckPicker({
  store,
  currentCheckId,
  otherCheckId,
  onClose,
}: CheckPickerProps): JSX.Element {
  return (
    <BottomSheet title="Choose a Check" onClose={onClose}>
      <CheckChoiceList
        profileId={store.profileId}
        selectedCheckId={currentCheckId}
        getDisabledReason={(check) => {
          const reason = store.getIneligibilityReason(check, otherCheckId);
          return reason && describeIneligibility(reason, store.side);
        }}
        onSelect={(check) => {
          onClose();
          if (check) {
            store.selectCheck(check, otherCheckId);
          }
        }}
      />
    </BottomSheet>
  );
}
