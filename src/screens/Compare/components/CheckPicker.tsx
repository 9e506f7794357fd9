import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryFallback';
import { TextButton } from '../../../components/TextButton';
import { Thumbnail } from '../../../components/Thumbnail';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { getCheckTitle } from '../../../utils/labels';
import { describeIneligibility } from '../compareTexts';
import type { CompareStore } from '../../../stores/compare/CompareStore';
import type { CheckSummary } from '../../../types/summaries';
import type { JSX } from 'react';

interface CheckPickerProps {
  store: CompareStore;
  currentCheckId: string;
  otherCheckId: string;
  onClose: () => void;
}

/** Lists every Check of the profile. One that cannot be chosen says why. */
export const CheckPicker = observer(function CheckPicker({
  store,
  currentCheckId,
  otherCheckId,
  onClose,
}: CheckPickerProps): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { choices } = store;

  const renderRow = (check: CheckSummary): JSX.Element => {
    const reason = store.getIneligibilityReason(check, otherCheckId);
    const date = dateFormatter.formatDateTime(check.checkedAt, 'short');
    return (
      <ListRow
        key={check.id}
        kind="choice"
        leading={
          <Thumbnail
            thumbPath={check.thumbPath}
            placeholderIcon="text-box-outline"
            style={styles.thumbnail}
          />
        }
        title={getCheckTitle(check)}
        subtitle={date}
        isChecked={check.id === currentCheckId}
        disabledReason={reason && describeIneligibility(reason, store.side)}
        onPress={() => {
          onClose();
          store.selectCheck(check, otherCheckId);
        }}
      />
    );
  };

  return (
    <BottomSheet title="Choose a Check" onClose={onClose}>
      {choices.items ? (
        <ListGroup>{choices.items.map(renderRow)}</ListGroup>
      ) : (
        <QueryFallback query={choices} subject="the Checks" />
      )}
      {choices.hasMore && (
        <TextButton label="Show older Checks" onPress={choices.loadNextPage} />
      )}
    </BottomSheet>
  );
});

const styles = StyleSheet.create({ thumbnail: { width: 44 } });
