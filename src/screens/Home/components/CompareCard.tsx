import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { AppIcon } from '../../../components/AppIcon';
import { FeatureCard } from '../../../components/subscription/FeatureCard';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { usePlusFeature } from '../../../hooks/usePlusFeature';
import { countDaysBetween } from '../../../stores/compare/comparisonRules';
import { SIDE_PHRASES } from '../../../utils/labels';
import type { CheckPair } from '../../../stores/compare/comparisonRules';
import type { Comparison } from '../../../stores/compare/findPairs';
import type { DateFormatter } from '../../../utils/DateFormatter';
import type { JSX } from 'react';

/** Returns "3 January and today", or the two times for Checks of one day. */
function describeDates(pair: CheckPair, formatter: DateFormatter): string {
  const [earlier, later] = pair.map(({ checkedAt }) => checkedAt);
  if (countDaysBetween(...pair) === 0) {
    return `${formatter.formatRelativeDate(later)}, ${formatter.formatTime(earlier)} and ${formatter.formatTime(later)}`;
  }
  const isToday = dayjs(later).isSame(dayjs(), 'day');
  return `${formatter.formatRelativeDate(earlier)} and ${isToday ? 'today' : formatter.formatDate(later)}`;
}

export const CompareCard = observer(function CompareCard({
  comparison: { side, pair },
}: {
  comparison: Comparison;
}): JSX.Element {
  const navigation = useNavigation();
  const { onAccent } = usePalette();
  const plusProps = usePlusFeature('comparison', () =>
    navigation.navigate('Compare', { profileId: pair[0].profileId, side }),
  );
  return (
    <FeatureCard
      title={`Compare ${SIDE_PHRASES[side]}`}
      subtitle={describeDates(pair, useDateFormatter())}
      leading={<AppIcon name="compare-horizontal" color={onAccent} />}
      {...plusProps}
    />
  );
});
