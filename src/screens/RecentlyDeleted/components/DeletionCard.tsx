import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/buttons/TextButton';
import { Card } from '../../../components/layout/Card';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { useDateFormatter } from '../../../hooks/storeHooks';
import { usePalette } from '../../../hooks/usePalette';
import { countRemainingDays } from '../../../stores/settings/RecentlyDeletedStore';
import { space } from '../../../theme/metrics';
import { formatByteCount, formatCount } from '../../../utils/formatting';
import { describeDeletion } from '../describeDeletion';
import type { DeletionSummary } from '../../../types/summaries';
import type { JSX } from 'react';

/** With this many days left or fewer, the count is shown as a warning. */
const WARNING_DAY_COUNT = 3;

const PLACEHOLDER_ICONS = {
  profile: 'account-outline',
  check: 'text-box-outline',
  media: 'image-outline',
  voiceNote: 'microphone-outline',
} as const;

interface DeletionCardProps {
  deletion: DeletionSummary;
  onRestore: () => void;
  onDelete: () => void;
}

export function DeletionCard({
  deletion,
  onRestore,
  onDelete,
}: DeletionCardProps): JSX.Element {
  const palette = usePalette();
  const { title, details } = describeDeletion(deletion, useDateFormatter());
  const dayCount = countRemainingDays(deletion.deletedAt);

  return (
    <Card role="group" aria-label={title}>
      <View accessible style={styles.summary}>
        <Thumbnail
          thumbPath={deletion.thumbPath}
          placeholderIcon={PLACEHOLDER_ICONS[deletion.recordType]}
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {details}
          </AppText>
          <AppText
            variant="captionStrong"
            tone={dayCount <= WARNING_DAY_COUNT ? 'danger' : 'textMuted'}
          >
            {formatCount(dayCount, 'day')} left
            {deletion.sizeBytes > 0 &&
              ` · ${formatByteCount(deletion.sizeBytes)}`}
          </AppText>
        </View>
      </View>
      <View style={[styles.actions, { borderColor: palette.border }]}>
        <View style={styles.action}>
          <TextButton label="Delete now" tone="danger" onPress={onDelete} />
        </View>
        <View style={[styles.divider, { borderColor: palette.border }]} />
        <View style={styles.action}>
          <TextButton
            label="Restore"
            tone="secondaryText"
            onPress={onRestore}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
  },
  thumbnail: { width: 68, height: 68 },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', borderTopWidth: 1 },
  action: { flex: 1 },
  divider: { borderLeftWidth: 1 },
});
