import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { radius, space } from '../../../theme/metrics';
import { formatByteCount } from '../../../utils/formatting';
import type { StorageUsage } from '../../../types/summaries';
import type { JSX } from 'react';

const CATEGORIES = [
  { name: 'Photos', field: 'photoBytes', color: 'accent' },
  { name: 'Videos', field: 'videoBytes', color: 'secondary' },
  { name: 'Voice notes', field: 'voiceNoteBytes', color: 'textMuted' },
] as const;

interface StorageMeterProps {
  /** `undefined` while it is being measured. */
  usage: StorageUsage | undefined;
}

export function StorageMeter({ usage }: StorageMeterProps): JSX.Element {
  const palette = usePalette();
  const segments = CATEGORIES.map(({ name, field, color }) => ({
    name,
    byteCount: usage?.[field] ?? 0,
    backgroundColor: palette[color],
  })).filter(({ byteCount }) => byteCount > 0);
  const totalText = usage ? formatByteCount(usage.totalBytes) : '…';

  return (
    <View style={styles.meter}>
      <View
        accessible
        role="group"
        aria-label={`Storage used, ${totalText}`}
        style={styles.heading}
      >
        <AppText variant="label" style={styles.title}>
          Storage used
        </AppText>
        <AppText variant="button">{totalText}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.controlFill }]}>
        {segments.map(({ name, byteCount, backgroundColor }) => (
          <View
            key={name}
            style={[styles.segment, { flexGrow: byteCount, backgroundColor }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ name, byteCount, backgroundColor }) => (
          <View key={name} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor }]} />
            <AppText variant="caption" tone="textMuted">
              {name} {formatByteCount(byteCount)}
            </AppText>
          </View>
        ))}
        {segments.length === 0 && (
          <AppText variant="caption" tone="textMuted">
            {usage ? 'No photos or videos yet' : 'Measuring…'}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.sm, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  bar: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  segment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
