import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { StorageUsageStore } from '../../../stores/settings/StorageUsageStore';
import { DELETED_RETENTION_DAYS } from '../../../types/limits';
import { formatByteCount } from '../../../utils/formatting';
import { StorageMeter } from './StorageMeter';
import type { JSX } from 'react';

export const StorageSection = observer(function StorageSection(): JSX.Element {
  const navigation = useNavigation();
  const { usage } = useScreenStore((stores) => new StorageUsageStore(stores));
  const deletedBytes = usage.value?.deletedBytes;

  return (
    <ListGroup title="Storage">
      {usage.hasFailed ? (
        <ListRow
          kind="action"
          icon="refresh"
          title="Couldn’t measure storage"
          subtitle="Tap to try again"
          onPress={usage.reload}
        />
      ) : (
        <StorageMeter usage={usage.value} />
      )}
      <ListRow
        icon="delete-clock-outline"
        title="Recently deleted"
        subtitle={`${deletedBytes ? `${formatByteCount(deletedBytes)} · kept` : 'Kept'} for ${DELETED_RETENTION_DAYS} days`}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListGroup>
  );
});
