import { countDaysBetween } from '../../stores/compare/comparisonRules';
import { formatCount } from '../../utils/formatting';
import { SIDE_PHRASES } from '../../utils/labels';
import type {
  CheckPair,
  IneligibilityReason,
} from '../../stores/compare/comparisonRules';
import type { Side } from '../../types/records';

export function describeInterval(pair: CheckPair): string {
  const dayCount = countDaysBetween(...pair);
  return dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`;
}

export function describeIneligibility(
  reason: IneligibilityReason,
  side: Side,
): string {
  return {
    otherProfile: 'Belongs to another profile',
    missingSide: `No pictures of the ${SIDE_PHRASES[side]}`,
    sameCheck: 'Already in this comparison',
  }[reason];
}
