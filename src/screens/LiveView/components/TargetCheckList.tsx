import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryFallback } from '../../../components/QueryFallback';
import { TextButton } from '../../../components/TextButton';
import { Thumbnail } from '../../../components/Thumbnail';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { CheckListStore } from '../../../stores/CheckListStore';
import { getCheckTitle } from '../../../utils/labels';
import type { TargetStore } from '../../../stores/liveView/TargetStore';
import type { JSX } from 'react';

interface TargetCheckListProps {
  profileId: string;
  target: TargetStore;
  onSelect: () => void;
}

export const TargetCheckList = observer(function TargetCheckList({
  profileId,
  target,
  onSelect,
}: TargetCheckListProps): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { checks } = useScreenStore(
    (stores) => new CheckListStore(stores, profileId),
  );

  return (
    <>
      <ListGroup>
        <ListRow
          kind="choice"
          icon="plus"
          title="New Check"
          subtitle="Starts with your next capture"
          isChecked={target.check === null}
          onPress={() => {
            target.selectNewCheck();
            onSelect();
          }}
        />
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
            isChecked={check.id === target.check?.id}
            onPress={() => {
              target.selectCheck(check);
              onSelect();
            }}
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
