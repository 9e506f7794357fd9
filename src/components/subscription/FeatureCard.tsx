import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/metrics';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressTarget } from '../buttons/PressTarget';
import { GradientFill } from '../layout/GradientFill';
import { getLockableLabel } from './LockBadge';
import type { JSX, ReactNode } from 'react';

interface FeatureCardProps {
  title: string;
  subtitle: string;
  /** An icon or the logo. */
  leading: ReactNode;
  titleVariant?: 'cardTitle' | 'heading';
  onPress?: () => void;
  isLocked?: boolean;
}

/** The gold card that presents an Otolog Plus feature. */
export function FeatureCard({
  title,
  subtitle,
  leading,
  titleVariant = 'cardTitle',
  onPress,
  isLocked = false,
}: FeatureCardProps): JSX.Element {
  const palette = usePalette();
  const card = (
    <View
      style={[
        styles.card,
        {
          backgroundColor: palette.featureGradient[1],
          boxShadow: palette.cardShadow,
        },
      ]}
    >
      <GradientFill colors={palette.featureGradient} />
      <View>{leading}</View>
      <View style={styles.texts}>
        <AppText variant={titleVariant} tone="onAccent">
          {title}
        </AppText>
        <AppText variant="caption" tone="onAccent">
          {subtitle}
        </AppText>
      </View>
      {onPress && (
        <AppIcon
          name={isLocked ? 'lock-outline' : 'chevron-right'}
          size={20}
          color={palette.onAccent}
        />
      )}
    </View>
  );
  if (!onPress) {
    return card;
  }
  return (
    <PressTarget
      label={getLockableLabel(`${title}, ${subtitle}`, isLocked)}
      onPress={onPress}
    >
      {card}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
