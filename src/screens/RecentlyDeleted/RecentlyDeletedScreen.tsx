import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { QueryFallback } from '../../components/status/QueryFallback';
import { StatusPanel } from '../../components/status/StatusPanel';
import { useSnackbarStore } from '../../hooks/storeHooks';
import { useScreenStore } from '../../hooks/useScreenStore';
import { RecentlyDeletedStore } from '../../stores/settings/RecentlyDeletedStore';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, space } from '../../theme/metrics';
import { DELETED_RETENTION_DAYS } from '../../types/limits';
import { formatByteCount } from '../../utils/formatting';
import { DeleteNowDialog } from './components/DeleteNowDialog';
import { DeletionCard } from './components/DeletionCard';
import type { DeletionSummary } from '../../types/summaries';

const RETENTION_TEXT = `What you delete stays here for ${DELETED_RETENTION_DAYS} days, then is removed for good.`;

export const RecentlyDeletedScreen = observer(
  function RecentlyDeletedScreen(): JSX.Element {
    const store = useScreenStore((stores) => new RecentlyDeletedStore(stores));
    const snackbarStore = useSnackbarStore();
    const [selection, setSelection] = useState<DeletionSummary[]>();
    const deletions = store.deletions.value;
    const header = <HeaderBar title="Recently deleted" />;

    function restoreDeletion(deletion: DeletionSummary): void {
      void snackbarStore.runOrReport(
        'Couldn’t restore it. Check your free storage and try again.',
        async () => {
          await store.restore(deletion);
          snackbarStore.showMessage('Restored');
        },
      );
    }

    function purgeDeletions(confirmed: DeletionSummary[]): void {
      setSelection(undefined);
      // An Undo that is still showing could no longer restore anything.
      snackbarStore.dismiss();
      void snackbarStore.runOrReport(
        'Couldn’t finish deleting. Try again.',
        () => store.deleteNow(confirmed),
      );
    }

    if (!deletions?.length) {
      return (
        <ScreenLayout header={header}>
          {deletions ? (
            <StatusPanel
              icon="delete-empty-outline"
              title="Nothing deleted"
              message={RETENTION_TEXT}
              fillsSpace
            />
          ) : (
            <QueryFallback query={store.deletions} subject="deleted items" />
          )}
        </ScreenLayout>
      );
    }

    const sizeText = store.totalBytes
      ? ` (${formatByteCount(store.totalBytes)})`
      : '';
    return (
      <ScreenLayout
        header={header}
        isScrollable={false}
        footer={
          <ActionButton
            label={`Delete all now${sizeText}`}
            variant="secondary"
            icon="delete-forever-outline"
            onPress={() => setSelection(deletions)}
          />
        }
      >
        <FlashList
          data={deletions}
          keyExtractor={({ deletionId }) => deletionId}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText variant="caption" tone="textMuted" style={styles.cell}>
              {RETENTION_TEXT}
            </AppText>
          }
          renderItem={({ item: deletion }) => (
            <View style={styles.cell}>
              <DeletionCard
                deletion={deletion}
                onRestore={() => restoreDeletion(deletion)}
                onDelete={() => setSelection([deletion])}
              />
            </View>
          )}
        />
        {selection && (
          <DeleteNowDialog
            deletions={selection}
            onConfirm={() => purgeDeletions(selection)}
            onCancel={() => setSelection(undefined)}
          />
        )}
      </ScreenLayout>
    );
  },
);

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.md,
  },
});
