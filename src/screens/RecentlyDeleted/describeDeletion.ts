import { formatRecordCounts } from '../../utils/formatRecordCounts';
import { isolateText } from '../../utils/formatting';
import { getCheckTitle } from '../../utils/labels';
import type { DeletionSummary } from '../../types/summaries';
import type { DateFormatter } from '../../utils/DateFormatter';

interface DeletionDescription {
  title: string;
  /** Where it was filed and what it holds. */
  details: string;
}

function joinParts(...parts: (string | null)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

export function describeDeletion(
  deletion: DeletionSummary,
  dateFormatter: DateFormatter,
): DeletionDescription {
  const { recordType, profileName, check } = deletion;
  const checkTitle = check && getCheckTitle(check);
  const checkDate = check && dateFormatter.formatDate(check.checkedAt);
  switch (recordType) {
    case 'profile':
      return {
        title: profileName ?? 'Profile',
        details: joinParts('Profile', formatRecordCounts(deletion)),
      };
    case 'check':
      return {
        title: checkTitle ?? 'Check',
        details: joinParts(
          profileName,
          checkDate,
          formatRecordCounts({ ...deletion, checkCount: 0 }),
        ),
      };
    case 'media':
    case 'voiceNote':
      return {
        title: formatRecordCounts(deletion) || 'Deleted item',
        details: joinParts(profileName, checkDate, checkTitle),
      };
  }
}
