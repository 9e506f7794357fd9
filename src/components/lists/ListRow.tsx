import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme/metrics';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { PressTarget } from '../buttons/PressTarget';
import { getLockableLabel, LockBadge } from '../subscription/LockBadge';
import { IconTile } from './IconTile';
import { Toggle } from './Toggle';
import type { JSX, ReactNode } from 'react';

const ROLE_BY_KIND = {
  navigation: 'button',
  action: 'button',
  switch: 'switch',
  choice: 'radio',
} as const;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An icon, or the number of a step. */
  icon?: IconName | number;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Without it the row is plain text. */
  onPress?: () => void;
  /** Selects the role and the accessory: chevron, none, switch or check mark. */
  kind?: keyof typeof ROLE_BY_KIND;
  /** The state of a `switch` or `choice` row. */
  isChecked?: boolean;
  isLocked?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  /** Disables the row and says why, at full contrast. */
  disabledReason?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  kind = 'navigation',
  isChecked = false,
  isLocked = false,
  isDanger = false,
  isDisabled,
  disabledReason,
}: ListRowProps): JSX.Element {
  const palette = usePalette();
  const titleTone = disabledReason ? 'textMuted' : 'text';
  const content = (
    <>
      {icon === undefined ? (
        leading
      ) : (
        <IconTile content={icon} isDanger={isDanger} />
      )}
      <View style={styles.texts}>
        <AppText variant="label" tone={isDanger ? 'danger' : titleTone}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {subtitle}
          </AppText>
        )}
        {disabledReason !== undefined && (
          <AppText variant="captionStrong" tone="accentText">
            {disabledReason}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="caption" tone="textMuted" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  const label = [title, subtitle, value, disabledReason]
    .filter(Boolean)
    .join(', ');
  const role = ROLE_BY_KIND[kind];
  return (
    <PressTarget
      label={getLockableLabel(label, isLocked)}
      role={role}
      aria-checked={role === 'button' ? undefined : isChecked}
      isDisabled={isDisabled || disabledReason !== undefined}
      isDimmed={isDisabled === true}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isLocked && <LockBadge />}
      {kind === 'navigation' && (
        <AppIcon name="chevron-right" size={20} color={palette.textMuted} />
      )}
      {kind === 'switch' && <Toggle isOn={isChecked} />}
      {kind === 'choice' && isChecked && (
        <AppIcon name="check" color={palette.accentText} />
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
