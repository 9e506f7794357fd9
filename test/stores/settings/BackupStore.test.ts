import { createBackedUpLibrary } from '../../backup/backupHelpers';
import { createTestStores } from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';

beforeEach(() => {
  silenceWarnings();
});

describe('BackupStore', () => {
  it('removes its copy once the backup is saved to Files', async () => {
    const { backupStore, fileStorage } = await createTestStores();

    await backupStore.saveBackup();

    expect(backupStore.report).toEqual({
      title: 'Backup saved',
      message: 'The backup holds 1 profile.',
    });
    expect(fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  it('does not claim a backup when Files is cancelled', async () => {
    const { backupStore, documentPicker } = await createTestStores();
    jest.spyOn(documentPicker, 'saveDocuments').mockResolvedValue('cancelled');

    await backupStore.saveBackup();

    expect(backupStore.report).toBeNull();
  });

  it('says how much storage is missing', async () => {
    const { backupStore, configure } = await createTestStores();
    configure({ freeBytes: 10_000_000 });

    await backupStore.shareBackup();

    expect(backupStore.report?.message).toContain('40 MB more free storage');
  });

  it('says what a cancelled restore kept', async () => {
    const { backupStore, taskStore, documentPicker, fileStorage, database } =
      await createTestStores();
    const path = '/cache/backup.zip';
    await fileStorage.writeFile(path, (await createBackedUpLibrary()).bytes);
    documentPicker.pickDocument.mockResolvedValueOnce({
      path,
      fileName: 'backup.zip',
    });
    database.addChangeListener(taskStore.cancel);

    await backupStore.pickAndRestoreBackup();

    expect(backupStore.report).toEqual({
      title: 'Restore cancelled',
      message:
        'Already restored and kept on this phone: 1 profile. Restore the same file again to finish.',
    });
  });

  it('removes the picked copy of a refused file', async () => {
    const { backupStore, documentPicker, fileStorage } =
      await createTestStores();
    await fileStorage.writeFile('/cache/notes.txt', Uint8Array.of(1, 2, 3));
    documentPicker.pickDocument.mockResolvedValueOnce({
      path: '/cache/notes.txt',
      fileName: 'notes.txt',
    });

    await backupStore.pickAndRestoreBackup();

    expect(backupStore.report?.message).toContain('isn’t an Otolog backup');
    expect(fileStorage.listFilePaths('/cache')).toEqual([]);
  });
});
