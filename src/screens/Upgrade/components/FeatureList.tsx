import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../../../components/AppIcon';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { usePalette } from '../../../hooks/usePalette';
import { radius } from '../../../theme/metrics';
import type { PlusFeature } from '../../../stores/subscription/tiers';
import type { JSX } from 'react';

interface FeatureRow {
  features: PlusFeature[];
  icon: IconName;
  title: string;
  /** Shown only for the feature that the user came from. */
  description: string;
}

const FEATURE_ROWS: FeatureRow[] = [
  {
    features: ['comparison'],
    icon: 'compare-horizontal',
    title: 'Compare Checks side by side',
    description: 'The same ear on two days, with linked zoom.',
  },
  {
    features: ['annotation'],
    icon: 'draw',
    title: 'Arrows, shapes and labels on photos',
    description: 'The original photo never changes.',
  },
  {
    features: ['voiceNote', 'narration'],
    icon: 'microphone-outline',
    title: 'Voice notes and narrated videos',
    description: 'Say what you noticed instead of typing.',
  },
  {
    features: ['report'],
    icon: 'file-document-outline',
    title: 'PDF reports to share',
    description: 'Photos, dates and notes in one document.',
  },
  {
    features: ['extraProfile'],
    icon: 'account-multiple-outline',
    title: 'A profile for each person',
    description: 'Keep everyone’s Checks apart.',
  },
  {
    features: ['sync'],
    icon: 'cloud-sync-outline',
    title: 'Sync across your devices',
    description: 'The same records on your phone and tablet.',
  },
];

interface FeatureListProps {
  /** Listed first, on a tint and with its description. */
  highlightedFeature?: PlusFeature;
  isUnlocked: boolean;
}

export function FeatureList({
  highlightedFeature,
  isUnlocked,
}: FeatureListProps): JSX.Element {
  const palette = usePalette();
  const highlightedRow = FEATURE_ROWS.find(({ features }) =>
    features.some((feature) => feature === highlightedFeature),
  );
  const checkMark = isUnlocked && (
    <AppIcon name="check" size={20} color={palette.secondaryText} />
  );

  return (
    <ListGroup>
      {highlightedRow && (
        <View>
          <View style={[styles.tint, { backgroundColor: palette.accent }]} />
          <ListRow
            icon={highlightedRow.icon}
            title={highlightedRow.title}
            subtitle={highlightedRow.description}
            trailing={checkMark}
          />
        </View>
      )}
      {FEATURE_ROWS.filter((row) => row !== highlightedRow).map(
        ({ icon, title }) => (
          <ListRow key={title} icon={icon} title={title} trailing={checkMark} />
        ),
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    inset: 0,
    opacity: 0.16,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
});
