import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { JSX, ReactNode } from 'react';

export interface PressTargetProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled'
> {
  /** The name that a screen reader announces. */
  label: string;
  isDisabled?: boolean;
  /** Defaults to `isDisabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, pressed and disabled states. */
export function PressTarget({
  label,
  isDisabled = false,
  isDimmed = isDisabled,
  style,
  ...pressableProps
}: PressTargetProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.4 },
});
