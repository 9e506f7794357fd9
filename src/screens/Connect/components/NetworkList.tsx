import { observer } from 'mobx-react-lite';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useConnectionStore } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import type { JSX } from 'react';

interface NetworkListProps {
  onJoin: (name: string) => void;
  onTypeName: () => void;
}

/** Scanned networks on Android; known name prefixes on iOS. */
export const NetworkList = observer(function NetworkList({
  onJoin,
  onTypeName,
}: NetworkListProps): JSX.Element {
  const { wifiJoin } = useConnectionStore();
  const { canScan, networkNames, pendingName, lastJoinedName } = wifiJoin;
  const isJoining = pendingName !== null;
  const spinner = (
    <ActivityIndicator aria-hidden color={usePalette().accentText} />
  );

  if (wifiJoin.isScanning) {
    return (
      <ListGroup>
        <ListRow
          icon="wifi"
          title="Looking for otoscopes…"
          trailing={spinner}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup
      title={canScan ? 'Otoscopes nearby' : 'Its network name starts with'}
    >
      {networkNames.map((name) => (
        <ListRow
          key={name}
          icon="wifi"
          title={name}
          value={name === lastJoinedName ? 'Last used' : undefined}
          kind={name === pendingName ? 'action' : 'navigation'}
          trailing={name === pendingName && spinner}
          isDisabled={isJoining && name !== pendingName}
          onPress={() => onJoin(name)}
        />
      ))}
      {networkNames.length === 0 && wifiJoin.failureReason === null && (
        <ListRow
          icon="wifi-off"
          title="No otoscope found"
          subtitle="If it is on, its network may have another name. Join it in Wi-Fi settings."
        />
      )}
      {canScan ? (
        <ListRow
          icon="refresh"
          title="Search again"
          kind="action"
          isDisabled={isJoining}
          onPress={wifiJoin.findNetworks}
        />
      ) : (
        <ListRow
          icon="pencil-outline"
          title="Another name"
          isDisabled={isJoining}
          onPress={onTypeName}
        />
      )}
    </ListGroup>
  );
});
