import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { Card } from '../../../components/layout/Card';
import { SideBadge } from '../../../components/media/SideBadge';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { space } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';
import { getCheckTitle, SIDE_TITLES } from '../../../utils/labels';
import type { CheckSummary } from '../../../types/summaries';
import type { JSX } from 'react';

const NO_BREAK_SPACE = '\u00A0';

export function CheckCard({ check }: { check: CheckSummary }): JSX.Element {
  const navigation = useNavigation();
  const palette = usePalette();
  const dateFormatter = useDateFormatter();
  const title = getCheckTitle(check);
  const date = dateFormatter.formatRelativeDate(check.checkedAt, 'short');
  const time = dateFormatter.formatTime(check.checkedAt);
  const isEmpty = check.mediaCount === 0;
  const itemCount = isEmpty
    ? 'No items'
    : formatCount(check.mediaCount, 'item');
  const summary = `${date}, ${time} · ${itemCount.replace(' ', NO_BREAK_SPACE)}`;

  return (
    <PressTarget
      label={[
        title,
        summary,
        ...check.sides.map((side) => SIDE_TITLES[side]),
      ].join(', ')}
      onPress={() => navigation.navigate('CheckDetail', { checkId: check.id })}
    >
      <Card style={styles.card}>
        <Thumbnail
          thumbPath={check.thumbPath}
          placeholderIcon={isEmpty ? 'text-box-outline' : undefined}
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {summary}
          </AppText>
          {!isEmpty && (
            <View style={styles.badges}>
              {check.sides.map((side) => (
                <SideBadge key={side} side={side} />
              ))}
            </View>
          )}
        </View>
        <AppIcon name="chevron-right" size={20} color={palette.textMuted} />
      </Card>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
  },
  thumbnail: { width: 76, height: 76 },
  texts: { flex: 1, gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
