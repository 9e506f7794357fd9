import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { usePalette } from '../hooks/usePalette';
import type { JSX } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control supplies the screen reader's label. */
export function AppIcon({ name, size = 22, color }: AppIconProps): JSX.Element {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.text}
    />
  );
}
