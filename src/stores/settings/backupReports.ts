import { BackupError } from '../../backup/BackupError';
import { formatRecordCounts } from '../../utils/formatRecordCounts';
import { formatByteCount, formatCount } from '../../utils/formatting';
import type { CreatedBackup } from '../../backup/createBackup';
import type { RestoreSummary } from '../../backup/restoreBackup';

/** What the dialog says after a backup or a restore. */
export interface BackupReport {
  title: string;
  message: string;
}

function describeCause(error: unknown): string {
  if (!(error instanceof BackupError)) {
    return 'Check your free storage and try again.';
  }
  return {
    foreign:
      'This file isn’t an Otolog backup. Choose the file whose name starts with “Otolog-backup”.',
    newer:
      'This backup was made by a newer version of Otolog. Update the app, then try again.',
    damaged:
      'This backup is damaged or incomplete. Copy or download it again, or choose another one.',
    unsafePath:
      'This file tries to write outside Otolog’s storage, so it wasn’t opened.',
    insufficientSpace: `This phone needs about ${formatByteCount(error.missingBytes)} more free storage.`,
  }[error.reason];
}

export function describeFailure(title: string, error: unknown): BackupReport {
  return {
    title,
    message: `${describeCause(error)} Your library wasn’t changed.`,
  };
}

export function describeCreatedBackup({
  counts,
  omittedCount,
}: CreatedBackup): BackupReport {
  const contents = `The backup holds ${formatRecordCounts(counts)}.`;
  if (omittedCount === 0) {
    return { title: 'Backup saved', message: contents };
  }
  return {
    title: 'Some items were left out',
    message: `${contents} It lacks ${formatCount(omittedCount, 'item')} that Otolog couldn’t read or hasn’t downloaded yet.`,
  };
}

export function describeRestore({
  restoredCounts,
  keptCount,
  outcome,
}: RestoreSummary): BackupReport {
  const restoredText = formatRecordCounts(restoredCounts);
  const partialText = `Already restored and kept on this phone: ${restoredText}.`;
  if (outcome === 'cancelled') {
    return {
      title: 'Restore cancelled',
      message: `${partialText} Restore the same file again to finish.`,
    };
  }
  if (outcome === 'failed') {
    return {
      title: 'Restore stopped early',
      message: `${partialText} Check your free storage, then restore the same file again to finish.`,
    };
  }
  if (restoredText === '') {
    return {
      title: 'Nothing to restore',
      message: 'Everything in this backup is already on this phone.',
    };
  }
  const keptText =
    keptCount > 0 ? ' What was already on this phone stayed as it was.' : '';
  return {
    title: 'Backup restored',
    message: `Brought back ${restoredText}.${keptText}`,
  };
}
