import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/storeHooks';
import { NEW_CHECK, type MoveStore } from '../../stores/records/MoveStore';
import { getCheckTitle } from '../../utils/labels';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { QueryFallback } from '../QueryFallback';
import { TextButton } from '../TextButton';
import { Thumbnail } from '../Thumbnail';
import type { JSX } from 'react';

export const MoveCheckList = observer(function MoveCheckList({
  store,
}: {
  store: MoveStore;
}): JSX.Element {
  const dateFormatter = useDateFormatter();
  const { checks } = store;
  if (!checks.items) {
    return <QueryFallback query={checks} subject="the Checks" />;
  }
  return (
    <ListGroup title="Check">
      <ListRow
        kind="choice"
        icon="plus"
        title="New Check"
        isChecked={store.checkId === NEW_CHECK}
        onPress={() => store.selectCheck(NEW_CHECK)}
      />
      {checks.items.map((check) => (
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
          subtitle={dateFormatter.formatDateTime(check.checkedAt, 'short')}
          value={check.id === store.sourceCheckId ? 'Current' : undefined}
          isChecked={check.id === store.checkId}
          onPress={() => store.selectCheck(check.id)}
        />
      ))}
      {checks.hasMore && (
        <TextButton label="Show older Checks" onPress={checks.loadNextPage} />
      )}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 32, height: 32, borderRadius: 9 },
});
