import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { AppText } from '../../../components/AppText';
import { LeaveOtoscopeWifiLink } from '../../../components/LeaveOtoscopeWifiLink';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { useBackupStore } from '../../../hooks/storeHooks';

export const BackupSection = observer(function BackupSection(): JSX.Element {
  const backupStore = useBackupStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup
        title="Backup"
        footnote="For privacy, your library is left out of this phone’s automatic backups. Make a backup file before you change phones."
      >
        <ListRow
          icon="archive-arrow-down-outline"
          title="Create a backup"
          subtitle="Your whole library in one file"
          isDisabled={backupStore.isBusy}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon="archive-arrow-up-outline"
          title="Restore a backup"
          subtitle="Adds what’s missing, keeps what’s here"
          isDisabled={backupStore.isBusy}
          onPress={backupStore.pickAndRestoreBackup}
        />
      </ListGroup>
      {isSheetOpen && (
        <MenuSheet
          title="Create a backup"
          onClose={() => setIsSheetOpen(false)}
          items={[
            {
              icon: 'folder-outline',
              title: 'Save to Files',
              onPress: backupStore.saveBackup,
            },
            {
              icon: 'share-variant-outline',
              title: 'Share',
              onPress: backupStore.shareBackup,
            },
          ]}
          footer={
            <>
              <AppText variant="caption" tone="textMuted">
                Anyone who has the file can open its photos and notes, so keep
                it somewhere private, off this phone.
              </AppText>
              <LeaveOtoscopeWifiLink />
            </>
          }
        />
      )}
    </>
  );
});
