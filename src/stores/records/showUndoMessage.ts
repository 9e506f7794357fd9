import type { SnackbarStore } from '../SnackbarStore';

export function showUndoMessage(
  snackbarStore: SnackbarStore,
  text: string,
  undo: () => Promise<void>,
): void {
  snackbarStore.showMessage(text, {
    label: 'Undo',
    onPress: () =>
      snackbarStore.runOrReport('Couldn’t undo. Nothing was changed.', undo),
  });
}
