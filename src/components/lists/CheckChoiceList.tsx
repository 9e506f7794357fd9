import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { CheckListStore } from '../../stores/CheckListStore';
import { getCheckTitle } from '../../utils/labels';
import { TextButton } from '../buttons/TextButton';
import { Thumbnail } from '../media/Thumbnail';
import { QueryFallback } from '../status/QueryFallback';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { CheckSummary } from '../../types/summaries';
import type { JSX } from 'react';

interface CheckChoiceListProps {
  /** Give the list a `key` when this can change. */
  profileId: string;
  /** `null` is "New Check"; `undefined` is no choice. */
  selectedCheckId: string | null | undefined;
  onSelect: (check: CheckSummary | null) => void;
  /** Without it "New Check" is not offered. */
  newCheckSubtitle?: string;
  /** Returns why a Check cannot be chosen, if it cannot. */
  getDisabledReason?: (check: CheckSummary) => string | undefined;
  /** Labelled "Current". */
  currentCheckId?: string;
}

/** Offers "New Check" and one profile's Checks, newest first. */
export const CheckChoiceList = observer(function CheckChoiceList({
  profileId,
  selectedCheckId,
  onSelect,
  newCheckSubtitle,
  getDisabledReason,
  currentCheckId,
}: CheckChoiceListProps): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { checks } = useScreenStore(
    (stores) => new CheckListStore(stores, profileId),
  );
  return (
    <>
      <ListGroup>
        {newCheckSubtitle !== undefined && (
          <ListRow
            kind="choice"
            icon="plus"
            title="New Check"
            subtitle={newCheckSubtitle}
            isChecked={selectedCheckId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {checks.items?.map((check) => (
          <ListRow
            key={check.id}
            kind="choice"
            leading={
              <Thumbnail
                thumbPath={check.thumbPath}
                placeholderIcon="image-outline"
                style={styles.thumbnail}
              />
            }
            title={getCheckTitle(check)}
            subtitle={`${dateFormatter.formatRelativeDate(check.checkedAt)}, ${dateFormatter.formatTime(check.checkedAt)}`}
            value={check.id === currentCheckId ? 'Current' : undefined}
            isChecked={check.id === selectedCheckId}
            disabledReason={getDisabledReason?.(check)}
            onPress={() => onSelect(check)}
          />
        ))}
      </ListGroup>
      {!checks.items && <QueryFallback query={checks} subject="the Checks" />}
      {checks.hasMore && (
        <TextButton label="Show earlier Checks" onPress={checks.loadNextPage} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 34 },
});
